match /companies/{companyId}/wasteEntries/{entryId} {
  function getHazardousCodes() {
    return ['13 01 10', '13 01 11', '13 01 13', '13 02 05', '13 02 06', '13 02 08', '13 05 02',
      '13 05 07', '13 07 01', '13 07 02', '13 07 03', '14 06 01', '15 02 02', '16 01 07',
      '16 01 08', '16 01 09', '16 01 10', '16 01 11', '16 01 13', '16 01 14', '16 01 21',
      '16 05 04', '16 06 01', '16 06 02', '16 06 07', '16 06 08', '16 08 07'];
  }

  function getNonHazardousCodes() {
    return ['16 01 03', '16 01 12', '16 01 15', '16 01 16', '16 01 17', '16 01 18', '16 01 19',
      '16 01 20', '16 01 22', '16 01 99', '16 06 05', '16 08 01'];
  }

  function getWasteSteps() {
    return getDepollutionSteps().concat(['tractionBattery', 'gasTank', 'filters', 'otherFluids',
      'mercury', 'glass', 'plastics', 'metals', 'other']);
  }

  // The mass must be the quantity times the factor, rounded to a gram.
  function hasValidMass(entry) {
    return isIntInRange(entry.quantityThousandths, 0, entry.status == 'done' ? 5000000 : 0)
      && entry.unit in ['kg', 'l', 'unit']
      && isIntInRange(entry.gramsPerUnit, 1, 1000000)
      && (entry.unit != 'kg' || entry.gramsPerUnit == 1000)
      && entry.massGrams is int
      && math.abs(entry.massGrams * 1000 - entry.quantityThousandths * entry.gramsPerUnit) <= 500
      && entry.isWeighed is bool;
  }

  function isOriginalOf(entry, original) {
    return original.vehicleId == entry.vehicleId
      && original.step == entry.step
      && original.correctsEntryId == null;
  }

  function isValidEntry(entry) {
    return hasExactKeys(entry, ['companyId', 'vehicleId', 'step', 'status', 'quantityThousandths',
        'unit', 'gramsPerUnit', 'massGrams', 'isWeighed', 'wasteCode', 'isHazardous', 'eventDate',
        'correctsEntryId', 'recordedAt', 'recordedBy'])
      && entry.companyId == companyId
      && entry.step in getWasteSteps()
      && entry.status in ['done', 'na']
      && hasValidMass(entry)
      && entry.isHazardous is bool
      && entry.wasteCode in (entry.isHazardous ? getHazardousCodes() : getNonHazardousCodes())
      && isEventDate(entry.eventDate)
      && entry.recordedAt == request.time
      && entry.recordedBy == request.auth.uid
      && getVehicleAfter(companyId, entry.vehicleId).lastWasteEntryId == entryId
      && (entry.correctsEntryId == null || isOriginalOf(entry,
        get(getRecordPath(companyId, 'wasteEntries', entry.correctsEntryId)).data));
  }

  allow read: if isMember(companyId);
  allow create: if isYardWorker(companyId) && isValidEntry(request.resource.data);
}

match /companies/{companyId}/registerTasks/{vehicleId} {
  allow create, update: if isYardWorker(companyId)
    && hasExactKeys(request.resource.data, ['companyId', 'requestedAt', 'requestedBy'])
    && request.resource.data.companyId == companyId
    && request.resource.data.requestedAt == request.time
    && request.resource.data.requestedBy == request.auth.uid
    && getVehicleAfter(companyId, vehicleId).updatedAt == request.time;
}

match /companies/{companyId}/wasteRegister/{entryId} {
  allow read: if isYardWorker(companyId);
}

match /companies/{companyId}/registerTotals/{totalsId} {
  allow get: if isYardWorker(companyId);
}
