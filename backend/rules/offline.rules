match /companies/{companyId}/commandReceipts/{commandId} {
  allow get: if isMember(companyId) && (resource == null || resource.data.by == request.auth.uid);
  allow create: if isMember(companyId)
    && hasExactKeys(request.resource.data, ['companyId', 'by', 'committedAt', 'expiresAt'])
    && request.resource.data.companyId == companyId
    && request.resource.data.by == request.auth.uid
    && request.resource.data.committedAt == request.time
    && request.resource.data.expiresAt is timestamp;
}
