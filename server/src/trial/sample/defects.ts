import type { CategoryKind, Severity } from '@vehicle-cases/domain';
import type { Scene } from './pictures';

/** Something that goes wrong with a van. `{side}` in its texts becomes left or right. */
export interface Defect {
  kind: CategoryKind;
  /** One of the starter categories. */
  category: string;
  scene: Scene | null;
  severity: Severity;
  drivable: boolean;
  report: string;
  repair: string;
}

type Line = [severity: Severity, drivable: 'drivable' | 'stopped', report: string, repair: string];

function group(kind: CategoryKind, category: string, scene: Scene | null, lines: Line[]): Defect[] {
  return lines.map(([severity, state, report, repair]) => {
    return { kind, category, scene, severity, drivable: state === 'drivable', report, repair };
  });
}

// prettier-ignore
export const DEFECTS = [
  ...group('fault', 'Brakes', null, [
    ['critical', 'stopped', 'Brake pedal sinks almost to the floor when held at a red light.', 'Master cylinder replaced, system bled and brake-tested.'],
    ['high', 'drivable', 'Grinding from the front {side} wheel under braking, worse with a load.', 'Pads were down to the metal. New discs and pads on the front axle.'],
    ['high', 'drivable', 'Pulls hard to the {side} when braking from motorway speed.', 'Seized caliper replaced and brake fluid changed.'],
    ['medium', 'drivable', 'Handbrake needs its last notch to hold on the loading ramp.', 'Cable adjusted. Holds on the ramp with a full load.'],
    ['low', 'drivable', 'Brakes squeal for the first few stops every morning.', 'Pads cleaned and guide pins greased. Plenty of lining left.'],
  ]),
  ...group('fault', 'Engine', 'leak', [
    ['critical', 'stopped', 'Strong smell of diesel, and a wet patch growing under the engine.', 'Split fuel return hose replaced. Dry after a road test.'],
    ['high', 'stopped', 'Temperature gauge went into the red and coolant is dripping at the front.', 'Water pump and thermostat replaced, system pressure-tested.'],
    ['medium', 'drivable', 'Leaves a palm-sized oil stain wherever it stands overnight.', 'New sump plug washer fitted and oil topped up.'],
  ]),
  ...group('fault', 'Engine', 'dashboard', [
    ['high', 'drivable', 'Loses power uphill and will not go above 60. Engine lamp is on.', 'Boost hose had come off the intercooler. Refitted with a new clamp.'],
    ['medium', 'drivable', 'Particle filter warning comes back after every town round.', 'Forced regeneration done and pressure sensor replaced.'],
    ['medium', 'drivable', 'AdBlue countdown shows 600 km although the tank was filled yesterday.', 'Level sensor replaced and counter reset.'],
    ['medium', 'drivable', 'Idles roughly and stalled twice at junctions while cold.', 'Glow plugs and fuel filter changed. Idles evenly from cold.'],
  ]),
  ...group('fault', 'Electrics and lights', 'dashboard', [
    ['high', 'stopped', 'Will not start. It only clicks, and the dashboard lights go dim.', 'Battery failed the load test and was replaced. Charging is normal.'],
    ['high', 'drivable', 'Battery lamp flickers while driving and the wipers slow down.', 'Alternator and belt replaced.'],
    ['medium', 'drivable', 'Reversing camera shows a black picture about every second time.', 'Chafed cable in the rear door hinge repaired.'],
    ['medium', 'drivable', 'Tail lift stops halfway and needs several presses to go on.', 'Corroded contacts in the hand control replaced.'],
    ['low', 'drivable', 'The charging socket in the cab is dead, so the scanner runs flat.', 'Fuse replaced and a coin removed from the socket.'],
  ]),
  ...group('fault', 'Electrics and lights', null, [
    ['high', 'drivable', 'No brake lights at all. A colleague behind me phoned to say so.', 'Brake light switch replaced. All three lamps work.'],
    ['medium', 'drivable', 'Dipped beam is out on the {side} side.', 'Bulb replaced and beam height checked.'],
    ['medium', 'drivable', 'The {side} indicator blinks at double speed.', 'Rear bulb holder cleaned and bulb replaced.'],
    ['low', 'drivable', 'Cargo light stays off, so labels cannot be read after dark.', 'Door switch replaced.'],
  ]),
  ...group('fault', 'Steering and suspension', null, [
    ['critical', 'stopped', 'Steering went very heavy in a roundabout, with a loud whine.', 'Burst power steering hose replaced and fluid refilled.'],
    ['medium', 'drivable', 'Knocking from the front {side} over speed bumps.', 'Anti-roll bar link replaced.'],
    ['medium', 'drivable', 'Steering wheel shakes between 80 and 90 km/h.', 'Front wheels balanced and tracking adjusted.'],
  ]),
  ...group('fault', 'Tyres and wheels', 'tyre', [
    ['high', 'stopped', 'Rear {side} tyre is flat, with a screw in the tread. No spare on board.', 'Tyre replaced at the roadside and a spare put on board.'],
    ['medium', 'drivable', 'The front tyres are down to the wear markers on the inner edge.', 'Two new tyres fitted and tracking adjusted.'],
  ]),
  ...group('damage', 'Other damage', 'tyre', [
    ['critical', 'stopped', 'Hit a pothole. The front {side} sidewall is cut and the cords are showing.', 'New tyre and rim fitted, wheel alignment checked.'],
    ['medium', 'drivable', 'Clipped a kerb. Front {side} tyre now loses about 0.5 bar a day.', 'Rim straightened and valve replaced. Held its pressure overnight.'],
  ]),
  ...group('damage', 'Bodywork', 'bodywork', [
    ['low', 'drivable', 'Found a long scratch on the {side} side at the morning check.', 'Polished out and touched up.'],
    ['low', 'drivable', 'Reversed into a bollard at walking pace. Dent in the rear {side} corner.', 'Dent pulled and corner cap replaced.'],
    ['medium', 'drivable', 'A forklift caught the sliding door, which now sticks halfway.', 'Door rail straightened and rollers replaced.'],
    ['high', 'stopped', 'The wind tore the rear {side} door back, and it no longer latches.', 'Hinges and check strap replaced. Door locks properly.'],
    ['high', 'stopped', 'A car ran into the {side} side at a junction. Nobody hurt. The wheel arch rubs on the tyre.', 'Panel and arch repaired by the body shop. Insurer has the estimate.'],
    ['medium', 'drivable', 'Scraped the roof on a car park barrier. Rain gets into the cargo space.', 'Roof seam resealed and water-tested.'],
  ]),
  ...group('damage', 'Glass and mirrors', 'glass', [
    ['low', 'drivable', 'Stone chip in the windscreen, low on the passenger side.', 'Chip filled with resin.'],
    ['high', 'drivable', "The windscreen crack has spread into the driver's view overnight.", 'Windscreen replaced and camera recalibrated.'],
    ['medium', 'drivable', 'A passing lorry knocked the glass out of the {side} mirror.', 'Mirror glass and cover replaced.'],
  ]),
  ...group('other', 'Missing equipment', null, [
    ['medium', 'drivable', 'The fire extinguisher is past its inspection date.', 'Swapped for an inspected one.'],
    ['low', 'drivable', 'Two load straps are frayed and the warning triangle is missing.', 'Four new straps and a triangle put on board.'],
    ['low', 'drivable', 'The fuel card is not in its holder.', 'Old card blocked and a new one issued.'],
  ]),
  ...group('other', 'Something else', 'dashboard', [
    ['low', 'drivable', 'Service reminder says 900 km to the next oil change.', 'Oil and filters changed, reminder reset.'],
    ['low', 'drivable', 'Wipers leave streaks and the washer jets barely reach the glass.', 'New blades fitted and jets cleared.'],
  ]),
  ...group('other', 'Cleaning', null, [
    ['low', 'drivable', 'A can of paint burst in the cargo space and the floor is sticky.', 'Floor cleaned and anti-slip mat replaced.'],
    ['low', 'drivable', 'The cab smells damp and the windows mist up all day.', 'Cabin filter changed and a blocked drain cleared.'],
  ]),
];

export const CLOSING_REMARKS = [
  '',
  '',
  '',
  ' Keys are at the dispatch desk.',
  ' It is booked for the early round tomorrow.',
  ' I have told the shift leader.',
  ' Call me if you need to know more.',
];

export const QUESTIONS_AND_ANSWERS = [
  ['When can you leave it with us?', 'Any time after my round. I will park it by the workshop door.'],
  ['Is there any load left on board?', 'No, it is empty.'],
  ['Had you noticed anything before today?', 'Nothing last week. Somebody else had it over the weekend.'],
  ['A spare van is ready for you in row A.', 'Thanks, I have picked up the keys.'],
] as const;
