import { ART_FRAME } from '@/theme/art';

import { getViewport, projectFrame } from '../sceneLayout';

it('fills the width of a tall scene and leaves the rest above the art', () => {
  const bounds = projectFrame(ART_FRAME, getViewport(400, 340));

  expect(bounds).toEqual({ left: 0, top: 40, width: 400, height: 300 });
});

it('crops the top of the art before it shrinks the art', () => {
  const bounds = projectFrame(ART_FRAME, getViewport(320, 210));

  expect(bounds).toEqual({ left: 0, top: -30, width: 320, height: 240 });
});

it('centers the art in a wide scene and crops 36 units at most', () => {
  const bounds = projectFrame(ART_FRAME, getViewport(1000, 408));

  expect(bounds).toEqual({ left: 180, top: -72, width: 640, height: 480 });
});
