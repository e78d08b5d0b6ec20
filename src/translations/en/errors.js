import { MAX_CHILD_COUNT, MAX_MEMBER_COUNT } from '../../domain';

/** Keyed by the error codes of the API and the data layer. */
export const errors = {
  already_in_family:
    'You already belong to a family. Leave it first to join another.',
  author_required: 'Only the person who wrote this note can change it.',
  body_too_large: 'This is too large to send.',
  child_limit_reached: `A family can have up to ${MAX_CHILD_COUNT} child profiles.`,
  child_read_only:
    'This profile is read-only until your family has Plus again.',
  email_unavailable: 'Your sign-in didn’t share a verified email address.',
  family_full: `This family already has ${MAX_MEMBER_COUNT} members, the most it can hold.`,
  forbidden:
    'This is no longer in your family’s records. Someone may have deleted it.',
  identity_error: 'Signing in didn’t go through. Please try again.',
  invalid_entitlement:
    'We couldn’t match that purchase to this account. Sign in with the account that subscribed.',
  invalid_identity_token: 'We couldn’t confirm that sign-in. Please try again.',
  invalid_invite_code: 'Code not valid',
  invalid_photo: 'This photo couldn’t be read. Try another one.',
  invalid_session: 'Please sign in again to continue.',
  missing_after_restore:
    'Our server had to restore a backup that lacks this. Send it again to keep it.',
  network_error: 'This needs a connection. Try again when you’re online.',
  not_a_member: 'You’re no longer a member of this family.',
  owner_required: 'Only the family’s owner can do this.',
  ownership_transfer_required: 'Make another member the owner first.',
  plus_required:
    'This is part of Plus, which your family doesn’t have right now.',
  rate_limited:
    'That was a lot of tries in a short time. Please wait a while, then try again.',
  reflection_conflict:
    'Someone else wrote this week’s reflection at the same time.',
  service_unavailable:
    'Our server is having a difficult moment. Please try again soon.',
  storage_error:
    'This phone couldn’t save that. Free up some space, then try again.',
  unknown_activity: 'This activity is no longer in the library.',
  validation_error:
    'One of the details wasn’t accepted. Check them, and this phone’s date and time.',
  unknown: 'Something went wrong on our side. Please try again.',
};
