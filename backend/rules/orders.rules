match /companies/{companyId}/orders/{orderId} {
  function getEditableKeys() {
    return ['customerId', 'customerName', 'channel', 'lines', 'partIds', 'discountCents',
      'shippingCents', 'pricesIncludeVat', 'updatedAt', 'version'];
  }

  function hasValidCustomer(order) {
    return order.customerId == null
      || get(getRecordPath(companyId, 'customers', order.customerId)).data.status != 'deleted';
  }

  // Rules cannot iterate over a list. The server validates each line before it confirms the order.
  function hasValidFields(order) {
    return isText(order.customerName, 120)
      && isRequiredText(order.channel, 300)
      && order.lines is list
      && isIntInRange(order.lines.size(), 1, 100)
      && order.partIds is list
      && order.partIds.size() <= order.lines.size()
      && isIntInRange(order.discountCents, 0, 999999999)
      && isIntInRange(order.shippingCents, 0, 999999999)
      && order.pricesIncludeVat is bool
      && hasServerUpdatedAt()
      && hasValidCustomer(order);
  }

  function isNewDraft(order) {
    let initialValues = {
      'companyId': companyId,
      'state': 'draft',
      'externalId': null,
      'externalBuyerId': null,
      'apiKeyId': null,
      'recipient': null,
      'flag': null,
      'flaggedSkus': [],
      'invoiceId': null,
      'carrier': '',
      'trackingNumber': '',
      'createdBy': request.auth.uid,
      'createdAt': request.time,
      'confirmedAt': null,
      'shippedAt': null,
      'cancelledAt': null
    };
    return order.diff(initialValues).affectedKeys() == getEditableKeys().toSet()
      && order.version == 1;
  }

  allow read: if hasRole(companyId, ['admin', 'sales']);
  allow create: if hasRole(companyId, ['admin', 'sales'])
    && isNewDraft(request.resource.data)
    && hasValidFields(request.resource.data);
  allow update: if hasRole(companyId, ['admin', 'sales'])
    && resource.data.state == 'draft'
    && changesOnly(getEditableKeys())
    && (resource.data.externalId == null || request.resource.data.channel == resource.data.channel)
    && request.resource.data.version == resource.data.version + 1
    && hasValidFields(request.resource.data);
}
