// The data layer's interface to screens, components and hooks.
export * from './selectors/childSelectors';
export * from './selectors/contentSelectors';
export * from './selectors/deviceSelectors';
export * from './selectors/familySelectors';
export * from './selectors/inboxSelectors';
export * from './selectors/notificationSelectors';
export * from './selectors/observationSelectors';
export * from './selectors/queueSelectors';
export * from './selectors/recordSelectors';
export * from './selectors/reflectionSelectors';
export * from './selectors/sessionSelectors';
export * from './selectors/shelfSelectors';
export * from './selectors/suggestionSelectors';
export * from './selectors/syncSelectors';
export {
  dismissEnvironmentOffer,
  setSelectedChildId,
  setUnitSystem,
} from './slices/preferencesSlice';
export * from './thunks/accountThunks';
export * from './thunks/billingThunks';
export * from './thunks/draftThunks';
export * from './thunks/exportThunks';
export * from './thunks/familyThunks';
export * from './thunks/inboxThunks';
export * from './thunks/notificationThunks';
export * from './thunks/observationThunks';
export * from './thunks/photoThunks';
export * from './thunks/preferenceThunks';
export * from './thunks/recordThunks';
export * from './thunks/reflectionThunks';
export * from './thunks/shelfThunks';
export * from './thunks/syncThunks';
