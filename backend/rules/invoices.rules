match /companies/{companyId}/invoices/{invoiceId} {
  allow read: if hasRole(companyId, ['admin', 'sales']);
}

match /companies/{companyId}/invoicingSettings/{settingsId} {
  allow get: if hasRole(companyId, ['admin', 'sales']);
}
