import { getShareLinkState } from './getShareLinkState';

const EXPIRES_AT = '2027-02-04T12:00:00.000Z';
const BEFORE_EXPIRY = '2027-02-04T11:59:59.999Z';

test.each([
  ['active', false, BEFORE_EXPIRY, 'active'],
  ['active', true, BEFORE_EXPIRY, 'revoke_queued'],
  ['active', false, EXPIRES_AT, 'expired'],
  ['active', true, EXPIRES_AT, 'expired'],
  ['revoked', false, EXPIRES_AT, 'revoked'],
])('status %s with isRevokeQueued %s at %s is %s', (status, isRevokeQueued, now, expectedState) => {
  expect(getShareLinkState({ status, isRevokeQueued, expiresAt: EXPIRES_AT }, now)).toBe(
    expectedState,
  );
});
