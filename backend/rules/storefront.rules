// Store addresses, order requests and search snapshots have no rule: only the server uses them.
match /companies/{companyId}/storefronts/{storefrontId} {
  allow get: if hasRole(companyId, ['admin']);
}
