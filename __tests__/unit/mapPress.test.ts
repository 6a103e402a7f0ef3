import { point } from '@turf/helpers';

import { dispatchMapPress } from '@/components/mapView/mapPress';

it('chooses the nearest of several pins under a press', () => {
  const onPinPress = jest.fn();
  const features = [point([-82.2, 38], { caseId: 'far' }), point([-82.1, 38], { caseId: 'near' })];

  dispatchMapPress({ lat: 38, lng: -82 }, features, { onPinPress });

  expect(onPinPress.mock.calls).toEqual([['near']]);
});
