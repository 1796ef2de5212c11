match /companies/{companyId} {
  function hasValidSettings(company) {
    return isRequiredText(company.name, 120)
      && isRequiredText(company.taxId, 30)
      && isRequiredText(company.wasteLicence, 60)
      && isAddress(company.address)
      && isText(company.email, 254)
      && isText(company.phone, 30);
  }

  allow get: if isMember(companyId);
  allow update: if hasRole(companyId, ['admin'])
    && changesOnly(['name', 'taxId', 'wasteLicence', 'address', 'email', 'phone', 'updatedAt'])
    && hasValidSettings(request.resource.data)
    && hasServerUpdatedAt();
}
