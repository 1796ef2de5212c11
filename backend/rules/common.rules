function getRecordPath(companyId, collection, id) {
  return /databases/$(database)/documents/companies/$(companyId)/$(collection)/$(id);
}

// Compares the token with the Member, so that a removal or role change applies to issued tokens.
function isMember(companyId) {
  return request.auth != null
    && request.auth.token.get('companyId', null) == companyId
    && matchesToken(get(getRecordPath(companyId, 'members', request.auth.uid)).data);
}

function matchesToken(member) {
  return member.status == 'active'
    && member.role == request.auth.token.role
    && request.auth.token.auth_time >= member.minAuthTime;
}

function hasRole(companyId, roles) {
  return isMember(companyId) && request.auth.token.role in roles;
}

function hasExactKeys(map, keys) {
  return map.size() == keys.size() && map.keys().hasAll(keys);
}

function changesOnly(keys) {
  return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
}

function hasServerUpdatedAt() {
  return request.resource.data.updatedAt == request.time;
}

function isText(value, maxLength) {
  return value is string && value.size() <= maxLength;
}

function isRequiredText(value, maxLength) {
  return isText(value, maxLength) && value.size() > 0;
}

function isIntInRange(value, minimum, maximum) {
  return value is int && value >= minimum && value <= maximum;
}

function isAddress(address) {
  return hasExactKeys(address, ['street', 'postcode', 'city'])
    && isText(address.street, 200)
    && isText(address.postcode, 20)
    && isText(address.city, 100);
}
