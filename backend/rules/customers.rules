match /companies/{companyId}/customers/{customerId} {
  function getEditableKeys() {
    return ['name', 'isBusiness', 'taxId', 'country', 'email', 'phone', 'address',
      'eInvoiceAddress', 'updatedAt', 'version'];
  }

  function hasValidFields(customer) {
    return isRequiredText(customer.name, 120)
      && customer.isBusiness is bool
      && isText(customer.taxId, 30)
      && customer.country.matches('[A-Z]{2}')
      && isText(customer.email, 254)
      // Incoming orders match customers by the lower-case address.
      && customer.email.matches('([^@\\sA-Z]+@[^@\\sA-Z]+)?')
      && isText(customer.phone, 30)
      && isAddress(customer.address)
      && isText(customer.eInvoiceAddress, 254)
      && hasServerUpdatedAt();
  }

  function isNewCustomer(customer) {
    return hasExactKeys(customer, getEditableKeys().concat(['companyId', 'status', 'createdAt']))
      && customer.companyId == companyId
      && customer.status == 'active'
      && customer.createdAt == request.time
      && customer.version == 1;
  }

  allow read: if hasRole(companyId, ['admin', 'sales']);
  allow create: if hasRole(companyId, ['admin', 'sales'])
    && isNewCustomer(request.resource.data)
    && hasValidFields(request.resource.data);
  allow update: if hasRole(companyId, ['admin', 'sales'])
    && resource.data.status != 'deleted'
    && changesOnly(getEditableKeys())
    && request.resource.data.version == resource.data.version + 1
    && hasValidFields(request.resource.data);
}
