match /companies/{companyId}/members/{memberId} {
  function isOwnMember() {
    return request.auth != null && request.auth.uid == memberId;
  }

  // Readable with stale claims, which is how the app learns of a role change or removal.
  allow get: if isOwnMember();
  allow read: if isMember(companyId);
  allow update: if isOwnMember()
    && isMember(companyId)
    && changesOnly(['displayName', 'language', 'updatedAt'])
    && isRequiredText(request.resource.data.displayName, 100)
    && request.resource.data.language in [null, 'pt', 'es', 'fr', 'en', 'de', 'it']
    && hasServerUpdatedAt();
}
