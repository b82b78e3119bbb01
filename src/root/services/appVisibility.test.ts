import { AppState, type AppStateStatus } from 'react-native';

import { deviceVisibility } from './appVisibility';

function listChanges(initialStatus: AppStateStatus, nextStatuses: AppStateStatus[]): boolean[] {
  const changes: boolean[] = [];
  AppState.currentState = initialStatus;
  deviceVisibility.subscribe((isVisible) => changes.push(isVisible));
  const [, handleChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
  for (const status of nextStatuses) {
    AppState.currentState = status;
    handleChange(status);
  }
  return changes;
}

test('reports no change under a system overlay', () => {
  expect(listChanges('active', ['inactive', 'active'])).toEqual([]);
});

test('reports leaving and returning once each', () => {
  expect(listChanges('active', ['inactive', 'background', 'inactive', 'active'])).toEqual([
    false,
    true,
  ]);
});
