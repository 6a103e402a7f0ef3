import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import { POSITION_PRESETS } from '../simulation/deviceConditions';
import { previewConditions } from './previewConditions';
import { RadioGroup } from './RadioGroup';

const PRESET_NAMES = Object.keys(POSITION_PRESETS) as (keyof typeof POSITION_PRESETS)[];

function submitPosition(form: FormData): void {
  const position = { lat: Number(form.get('lat')), lng: Number(form.get('lng')) };
  previewConditions.setState({ position });
}

export function PositionControl(): ReactElement {
  const { position, hasPositionFix } = useStore(previewConditions);

  return (
    <>
      <RadioGroup
        label="Position"
        options={PRESET_NAMES}
        value={PRESET_NAMES.find((name) => shallow(POSITION_PRESETS[name], position))}
        onChange={(name) => previewConditions.setState({ position: POSITION_PRESETS[name] })}
      />
      <form key={`${position.lat},${position.lng}`} action={submitPosition}>
        <label>
          Latitude
          <input
            name="lat"
            type="number"
            step="any"
            min={-90}
            max={90}
            required
            defaultValue={position.lat}
          />
        </label>
        <label>
          Longitude
          <input
            name="lng"
            type="number"
            step="any"
            min={-180}
            max={180}
            required
            defaultValue={position.lng}
          />
        </label>
        <button>Move</button>
      </form>
      <label>
        <input
          type="checkbox"
          checked={!hasPositionFix}
          onChange={() => previewConditions.setState({ hasPositionFix: !hasPositionFix })}
        />
        Position requests never answer
      </label>
    </>
  );
}
