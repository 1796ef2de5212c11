match /companies/{companyId}/salesMonths/{month} {
  allow read: if hasRole(companyId, ['admin']);
}
