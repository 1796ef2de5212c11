// Rules cannot iterate. Splitting the joined list restores it only if every item is a string.
function isTextList(items, maxCount, itemPattern) {
  return items is list && items.size() <= maxCount && (items.size() == 0
    || (items.join('\n').split('\n') == items
      && (items.join('\n') + '\n').matches('(' + itemPattern + '\n)+')));
}

match /companies/{companyId}/parts/{partId} {
  function hasValidFields(part) {
    return isRequiredText(part.title, 200)
      && part.condition in ['used', 'new', 'reman']
      && isText(part.oeRef, 60)
      && isTextList(part.iamRefs, 50, '.{1,60}')
      && isTextList(part.referenceKeys, 51, '[A-Z0-9]{1,120}')
      && isText(part.location, 60)
      && isIntInRange(part.priceCents, 0, 999999999)
      && isIntInRange(part.costCents, 0, 999999999)
      && isText(part.notes, 2000)
      && (part.partType == null || isText(part.partType, 60))
      && part.side in [null, 'left', 'right', 'front', 'rear', 'frontLeft', 'frontRight',
        'rearLeft', 'rearRight']
      && part.grade in [null, 'A', 'B', 'C']
      && isText(part.brand, 60)
      && (part.weightGrams == null || isIntInRange(part.weightGrams, 1, 5000000))
      && part.isUnlisted is bool
      && isTextList(part.photos, 24, '[A-Za-z0-9-]{1,64}')
      && part.status in ['active', 'archived'];
  }

  // A vehicle reaches `dismantling` only from `depolluted`, and leaves it when it is closed.
  function hasValidDonor(part) {
    return part.vehicleId == null
      || getAfter(getRecordPath(companyId, 'vehicles', part.vehicleId)).data.state == 'dismantling';
  }

  // The move's own rule checks its delta against this part's change.
  function hasNewMove(part) {
    let movePath = getRecordPath(companyId, 'stockMoves', part.lastMoveId);
    return isIntInRange(part.quantity, part.reserved, 1000000)
      && !exists(movePath)
      && getAfter(movePath).data.partId == partId;
  }

  function isValidCreation(part) {
    return hasExactKeys(part, ['companyId', 'sku', 'title', 'condition', 'oeRef', 'iamRefs',
        'referenceKeys', 'vehicleId', 'location', 'priceCents', 'costCents', 'notes', 'partType',
        'side', 'grade', 'brand', 'weightGrams', 'isUnlisted', 'photos', 'status', 'quantity',
        'reserved', 'lastMoveId', 'version', 'createdAt', 'updatedAt'])
      && part.companyId == companyId
      && part.sku == partId
      && partId.matches('[A-Z0-9-]{1,50}')
      && part.status == 'active'
      && part.reserved == 0
      && part.version == 1
      && part.createdAt == request.time
      && hasValidFields(part)
      && hasValidDonor(part)
      && ((part.quantity == 0 && part.lastMoveId == null) || hasNewMove(part));
  }

  function isValidEdit(part, previous) {
    return changesOnly(['title', 'condition', 'oeRef', 'iamRefs', 'referenceKeys', 'vehicleId',
        'location', 'priceCents', 'costCents', 'notes', 'partType', 'side', 'grade', 'brand',
        'weightGrams', 'isUnlisted', 'photos', 'status', 'quantity', 'lastMoveId', 'version',
        'updatedAt'])
      && part.version == previous.version + 1
      && hasValidFields(part)
      && (part.vehicleId == previous.vehicleId || hasValidDonor(part));
  }

  function isValidUpdate(part, previous) {
    return previous.status != 'deleted'
      && (changesOnly(['quantity', 'lastMoveId', 'updatedAt']) || isValidEdit(part, previous))
      && ((part.quantity == previous.quantity && part.lastMoveId == previous.lastMoveId)
        || hasNewMove(part));
  }

  allow read: if isMember(companyId);
  allow create: if isMember(companyId)
    && hasServerUpdatedAt()
    && isValidCreation(request.resource.data);
  allow update: if isMember(companyId)
    && hasServerUpdatedAt()
    && isValidUpdate(request.resource.data, resource.data);
}

match /companies/{companyId}/stockMoves/{moveId} {
  function matchesPartChange(move) {
    let partPath = getRecordPath(companyId, 'parts', move.partId);
    let part = getAfter(partPath).data;
    let isOpeningMove = !exists(partPath);
    return part.lastMoveId == moveId
      && part.quantity - move.delta == (isOpeningMove ? 0 : get(partPath).data.quantity)
      && (isOpeningMove && part.vehicleId != null
        ? move.reason == 'dismantle' && move.refId == part.vehicleId
        : move.reason in ['adjust', 'return'] && move.refId == null);
  }

  function isValidMove(move) {
    return hasExactKeys(move, ['companyId', 'partId', 'delta', 'reservedDelta', 'reason', 'refId',
        'at', 'by'])
      && move.companyId == companyId
      && move.delta is int
      && move.delta != 0
      && move.reservedDelta == 0
      && move.at == request.time
      && move.by == request.auth.uid
      && matchesPartChange(move);
  }

  allow read: if isMember(companyId);
  allow create: if isMember(companyId) && isValidMove(request.resource.data);
}
