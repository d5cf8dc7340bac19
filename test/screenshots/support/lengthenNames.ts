import type { StandInData } from '@test/standInServer';

export const LONG_SUFFIX = ' and the Extraordinarily Long Name That a Broadcaster Once Gave It';

/** Appends `LONG_SUFFIX` to the titles and names, so that locators still match their start. */
export function lengthenNames(data: StandInData): StandInData {
  return {
    ...data,
    channels: data.channels.map(lengthenName),
    networks: data.networks.map(lengthenName),
    muxes: data.muxes.map(lengthenName),
    inputs: data.inputs.map(lengthenName),
    events: data.events.map(lengthenTitle),
    recordings: data.recordings.map(lengthenTitle),
    seriesRules: data.seriesRules.map(rule => ({ ...rule, title: `^${rule.name}${LONG_SUFFIX}$` })),
  };
}

function lengthenName<Item extends { name: string }>(item: Item): Item {
  return { ...item, name: item.name + LONG_SUFFIX };
}

function lengthenTitle<Item extends { title: string }>(item: Item): Item {
  return { ...item, title: item.title + LONG_SUFFIX };
}
