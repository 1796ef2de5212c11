function isYardWorker(companyId) {
  return hasRole(companyId, ['admin', 'operator']);
}

function isEventDate(value) {
  return value is string
    && value.matches('(19|20)[0-9]{2}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])')
    && !value.matches('.*-(02-30|(02|04|06|09|11)-31)')
    && (!value.matches('.*-02-29') || int(value.split('-')[0]) % 4 == 0);
}

function getVehicleAfter(companyId, vehicleId) {
  return getAfter(getRecordPath(companyId, 'vehicles', vehicleId)).data;
}

function getVehicleKeyId(vehicle) {
  return vehicle.vin + '-' + vehicle.plate.replace('[^A-Z0-9]', '');
}

function getDepollutionSteps() {
  return ['battery', 'fuel', 'oil', 'coolant', 'brakeFluid', 'acGas', 'airbags', 'tyres', 'catalyst'];
}

match /companies/{companyId}/vehicles/{vehicleId} {
  function getEditableKeys() {
    return ['plate', 'vin', 'make', 'model', 'year', 'fuel', 'massKg', 'entryDate', 'papers',
      'pricePaidCents', 'mileageKm', 'engineCode', 'gearboxCode', 'colour', 'photos', 'version',
      'updatedAt'];
  }

  function hasValidFields(vehicle) {
    return isRequiredText(vehicle.plate, 15)
      && !vehicle.plate.matches('(?s).*[a-z].*')
      && vehicle.vin.matches('[A-HJ-NPR-Z0-9]{17}')
      && isRequiredText(vehicle.make, 50)
      && isRequiredText(vehicle.model, 80)
      && isIntInRange(vehicle.year, 1900, 2100)
      && vehicle.fuel in ['petrol', 'diesel', 'hybrid', 'electric', 'lpg', 'cng', 'other']
      && isIntInRange(vehicle.massKg, 1, 50000)
      && isEventDate(vehicle.entryDate)
      && vehicle.papers in [null, 'received', 'destroyed', 'paperless']
      && (vehicle.pricePaidCents == null || isIntInRange(vehicle.pricePaidCents, 0, 999999999))
      && (vehicle.mileageKm == null || isIntInRange(vehicle.mileageKm, 0, 9999999))
      && isText(vehicle.engineCode, 30)
      && isText(vehicle.gearboxCode, 30)
      && isText(vehicle.colour, 40)
      && isTextList(vehicle.photos, 24, '[A-Za-z0-9-]{1,64}');
  }

  function getKeyPath(vehicle) {
    return getRecordPath(companyId, 'vehicleKeys', getVehicleKeyId(vehicle));
  }

  function holdsKey(vehicle) {
    return getAfter(getKeyPath(vehicle)).data.vehicleId == vehicleId;
  }

  // No change that the waste register must reflect can be written without its task.
  function requestsRegisterUpdate() {
    return getAfter(getRecordPath(companyId, 'registerTasks', vehicleId)).data.requestedAt
      == request.time;
  }

  function isNewVehicle(vehicle) {
    return hasExactKeys(vehicle, getEditableKeys().concat(['companyId', 'status', 'state', 'steps',
        'lastWasteEntryId', 'isImported', 'certificateDate', 'hulk', 'closedAt', 'createdBy',
        'createdAt']))
      && hasValidFields(vehicle)
      && vehicle.companyId == companyId
      && vehicle.status == 'active'
      && vehicle.state == 'received'
      && vehicle.steps == {}
      && vehicle.lastWasteEntryId == null
      && vehicle.isImported == false
      && vehicle.certificateDate == null
      && vehicle.hulk == null
      && vehicle.closedAt == null
      && vehicle.createdBy == request.auth.uid
      && vehicle.createdAt == request.time
      && vehicle.version == 1
      && holdsKey(vehicle);
  }

  function editsFields(before, after) {
    return changesOnly(getEditableKeys())
      && after.version == before.version + 1
      && hasValidFields(after)
      && (getVehicleKeyId(after) == getVehicleKeyId(before)
        || (holdsKey(after) && !existsAfter(getKeyPath(before))));
  }

  function getStateAfterStep(before, after) {
    return before.state in ['depolluted', 'dismantling']
      ? before.state
      : (after.steps.keys().hasAll(getDepollutionSteps()) ? 'depolluted' : 'depolluting');
  }

  function reflectsEntry(before, after, entry) {
    return entry.vehicleId == vehicleId
      && after.steps.diff(before.steps).affectedKeys().hasOnly([entry.step])
      && after.steps[entry.step] == entry.status;
  }

  function recordsStep(before, after) {
    return changesOnly(['steps', 'state', 'lastWasteEntryId', 'updatedAt'])
      && after.lastWasteEntryId != before.lastWasteEntryId
      && after.state == getStateAfterStep(before, after)
      && !exists(getRecordPath(companyId, 'wasteEntries', after.lastWasteEntryId))
      && reflectsEntry(before, after,
        getAfter(getRecordPath(companyId, 'wasteEntries', after.lastWasteEntryId)).data);
  }

  function isShipment(shipment) {
    return hasExactKeys(shipment,
        ['carrier', 'destination', 'destinationPermit', 'operationCode', 'transportDocument'])
      && isRequiredText(shipment.carrier, 120)
      && isRequiredText(shipment.destination, 120)
      && isText(shipment.destinationPermit, 60)
      && shipment.operationCode.matches('R([1-9]|1[0-3])|D([1-589]|1[02-5])')
      && isText(shipment.transportDocument, 60);
  }

  function sendsHulk(before, after) {
    return after.state == 'closed'
      && before.state in ['depolluted', 'dismantling']
      && changesOnly(['state', 'hulk', 'closedAt', 'updatedAt'])
      && after.closedAt == request.time
      && hasExactKeys(after.hulk, ['sentDate', 'massKg', 'isWeighed', 'shipment'])
      && isEventDate(after.hulk.sentDate)
      && isIntInRange(after.hulk.massKg, 1, 50000)
      && after.hulk.isWeighed is bool
      && isShipment(after.hulk.shipment);
  }

  function deletesVehicle(before, after) {
    return after.status == 'deleted'
      && before.state == 'received'
      && before.certificateDate == null
      && changesOnly(['status', 'photos', 'updatedAt'])
      && after.photos == []
      && !existsAfter(getKeyPath(before));
  }

  allow read: if isMember(companyId);

  allow create: if isYardWorker(companyId)
    && hasServerUpdatedAt()
    && isNewVehicle(request.resource.data)
    && requestsRegisterUpdate();

  // Every role may add a part, and the first part taken from a vehicle starts its dismantling.
  allow update: if resource.data.state == 'depolluted'
    && request.resource.data.state == 'dismantling'
    && isMember(companyId)
    && changesOnly(['state', 'updatedAt'])
    && hasServerUpdatedAt();

  allow update: if isYardWorker(companyId)
    && resource.data.status == 'active'
    && resource.data.state != 'closed'
    && hasServerUpdatedAt()
    && (sendsHulk(resource.data, request.resource.data)
      || deletesVehicle(resource.data, request.resource.data)
      || recordsStep(resource.data, request.resource.data)
      || editsFields(resource.data, request.resource.data))
    && requestsRegisterUpdate();
}

match /companies/{companyId}/vehicleKeys/{keyId} {
  function isKeyOf(vehicleId) {
    let vehicle = getVehicleAfter(companyId, vehicleId);
    return vehicle.status == 'active' && getVehicleKeyId(vehicle) == keyId;
  }

  allow get: if isYardWorker(companyId);
  allow create: if isYardWorker(companyId)
    && hasExactKeys(request.resource.data, ['companyId', 'vehicleId'])
    && request.resource.data.companyId == companyId
    && isKeyOf(request.resource.data.vehicleId);
  allow delete: if isYardWorker(companyId) && !isKeyOf(resource.data.vehicleId);
}

match /companies/{companyId}/vehicleHolders/{vehicleId} {
  function isValidHolder(holder, version) {
    return hasExactKeys(holder,
        ['companyId', 'name', 'idNumber', 'nationality', 'address', 'updatedAt', 'version'])
      && holder.companyId == companyId
      && isText(holder.name, 120)
      && isText(holder.idNumber, 40)
      && (holder.nationality == null || holder.nationality.matches('[A-Z]{2}'))
      && isAddress(holder.address)
      && holder.version == version
      && hasServerUpdatedAt()
      && getVehicleAfter(companyId, vehicleId).status == 'active'
      && getVehicleAfter(companyId, vehicleId).state != 'closed';
  }

  allow read: if isYardWorker(companyId);
  allow create: if isYardWorker(companyId) && isValidHolder(request.resource.data, 1);
  allow update: if isYardWorker(companyId)
    && isValidHolder(request.resource.data, resource.data.version + 1);
  allow delete: if isYardWorker(companyId)
    && getVehicleAfter(companyId, vehicleId).status == 'deleted';
}

// A certificate names the last holder.
match /companies/{companyId}/destructionCertificates/{certificateId} {
  allow read: if isYardWorker(companyId);
}
