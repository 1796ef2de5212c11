// A photo is immutable, because its public URL is cached for a year. Only the sweep deletes one.
match /companies/{companyId}/photos/{photoId} {
  function hasByteLimit(value, maxBytes) {
    return value is bytes && value.size() > 0 && value.size() <= maxBytes;
  }

  allow get: if isMember(companyId);
  allow create: if isMember(companyId)
    && photoId.matches('[0-9a-f-]{36}')
    && hasExactKeys(request.resource.data,
      ['companyId', 'createdBy', 'checkAfter', 'full', 'thumbnail'])
    && request.resource.data.companyId == companyId
    && request.resource.data.createdBy == request.auth.uid
    && request.resource.data.checkAfter == request.time
    && hasByteLimit(request.resource.data.full, 300000)
    && hasByteLimit(request.resource.data.thumbnail, 40000);
}
