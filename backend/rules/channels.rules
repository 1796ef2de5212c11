// Only the server writes these. `connections`, `remoteStates`, `locks`, `oauthAttempts` and
// `apiKeyHashes` have no rule, so no client can read them either.

match /companies/{companyId}/channels/{channelId} {
  allow read: if isMember(companyId);
}

match /companies/{companyId}/syncJobs/{jobId} {
  allow read: if isMember(companyId);
}

match /companies/{companyId}/orderSyncJobs/{jobId} {
  allow read: if isMember(companyId);
}

match /companies/{companyId}/apiKeys/{keyId} {
  allow read: if hasRole(companyId, ['admin']);
}
