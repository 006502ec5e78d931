export { act, fireEvent, screen, within } from 'expo-router/testing-library';

export * from '../../dev/demoFamily';
export { buildPickedFile } from '../../dev/fakes/fakeFiles';
export { buildStorageItems, failWrite } from '../../dev/fakes/fakeStorage';
export * from './renderApp';
export * from './userActions';
