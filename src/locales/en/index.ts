import channels from './channels.json';
import common from './common.json';
import errors from './errors.json';
import events from './events.json';
import guide from './guide.json';
import muxes from './muxes.json';
import navigation from './navigation.json';
import playSheet from './playSheet.json';
import player from './player.json';
import recordings from './recordings.json';
import search from './search.json';
import servers from './servers.json';
import settings from './settings.json';
import status from './status.json';

export const en = {
  channels,
  common,
  errors,
  events,
  guide,
  muxes,
  navigation,
  playSheet,
  player,
  recordings,
  search,
  servers,
  settings,
  status,
};
