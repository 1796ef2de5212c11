match /companies/{companyId} {
  function hasValidSettings(company) {
    return isRequiredText(company.name, 120)
      && isRequiredText(company.taxId, 30)
      && isRequiredText(company.wasteLicence, 60)
      && isAddress(company.address)
      && isText(company.email, 254)
      && isText(company.phone, 30)
      && isIntInRange(company.defaultVatRateBps, 0, 9999)
      && company.pricesIncludeVat is bool;
  }

  allow get: if isMember(companyId);
  allow update: if hasRole(companyId, ['admin'])
    && changesOnly(['name', 'taxId', 'wasteLicence', 'address', 'email', 'phone',
      'defaultVatRateBps', 'pricesIncludeVat', 'updatedAt'])
    && hasValidSettings(request.resource.data)
    && hasServerUpdatedAt();
}
