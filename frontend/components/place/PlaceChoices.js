import { Fragment } from 'react';
import Divider from '../kit/Divider';
import MenuRow from '../kit/MenuRow';
import Panel from '../kit/Panel';

export default function PlaceChoices({ title, lookup }) {
  return (
    <Panel flush icon="location" title={title}>
      {lookup.choices.map((place, index) => (
        <Fragment key={`${place.label} ${place.lat} ${place.lng}`}>
          {index > 0 && <Divider />}
          <MenuRow label={place.label} onPress={() => lookup.choose(place)} />
        </Fragment>
      ))}
    </Panel>
  );
}
