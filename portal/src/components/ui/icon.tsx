import add from '@material-symbols/svg-400/outlined/add.svg';
import addPhotoAlternate from '@material-symbols/svg-400/outlined/add_photo_alternate.svg';
import badge from '@material-symbols/svg-400/outlined/badge.svg';
import block from '@material-symbols/svg-400/outlined/block.svg';
import check from '@material-symbols/svg-400/outlined/check.svg';
import checkCircle from '@material-symbols/svg-400/outlined/check_circle.svg';
import chevronLeft from '@material-symbols/svg-400/outlined/chevron_left.svg';
import chevronRight from '@material-symbols/svg-400/outlined/chevron_right.svg';
import close from '@material-symbols/svg-400/outlined/close.svg';
import cloudOff from '@material-symbols/svg-400/outlined/cloud_off.svg';
import contentCopy from '@material-symbols/svg-400/outlined/content_copy.svg';
import description from '@material-symbols/svg-400/outlined/description.svg';
import domain from '@material-symbols/svg-400/outlined/domain.svg';
import download from '@material-symbols/svg-400/outlined/download.svg';
import edit from '@material-symbols/svg-400/outlined/edit.svg';
import error from '@material-symbols/svg-400/outlined/error.svg';
import factCheck from '@material-symbols/svg-400/outlined/fact_check.svg';
import filterAlt from '@material-symbols/svg-400/outlined/filter_alt.svg';
import history from '@material-symbols/svg-400/outlined/history.svg';
import info from '@material-symbols/svg-400/outlined/info.svg';
import key from '@material-symbols/svg-400/outlined/key.svg';
import keyboardArrowDown from '@material-symbols/svg-400/outlined/keyboard_arrow_down.svg';
import listAlt from '@material-symbols/svg-400/outlined/list_alt.svg';
import logout from '@material-symbols/svg-400/outlined/logout.svg';
import monitoring from '@material-symbols/svg-400/outlined/monitoring.svg';
import remove from '@material-symbols/svg-400/outlined/remove.svg';
import search from '@material-symbols/svg-400/outlined/search.svg';
import searchOff from '@material-symbols/svg-400/outlined/search_off.svg';
import shieldPerson from '@material-symbols/svg-400/outlined/shield_person.svg';
import undo from '@material-symbols/svg-400/outlined/undo.svg';
import visibility from '@material-symbols/svg-400/outlined/visibility.svg';
import visibilityOff from '@material-symbols/svg-400/outlined/visibility_off.svg';
import warehouse from '@material-symbols/svg-400/outlined/warehouse.svg';
import warning from '@material-symbols/svg-400/outlined/warning.svg';
import type { ReactNode } from 'react';

import classes from './icon.module.css';

const ICON_URLS = {
  add,
  addPhotoAlternate,
  badge,
  block,
  check,
  checkCircle,
  chevronLeft,
  chevronRight,
  close,
  cloudOff,
  contentCopy,
  description,
  domain,
  download,
  edit,
  error,
  factCheck,
  filterAlt,
  history,
  info,
  key,
  keyboardArrowDown,
  listAlt,
  logout,
  monitoring,
  remove,
  search,
  searchOff,
  shieldPerson,
  undo,
  visibility,
  visibilityOff,
  warehouse,
  warning,
};

export type IconName = keyof typeof ICON_URLS;

interface IconProps {
  name: IconName;
  size?: number;
}

/** A decorative Material Symbol in the current text colour. */
export function Icon({ name, size = 20 }: IconProps): ReactNode {
  return (
    <span
      aria-hidden
      className={classes.icon}
      style={{ width: size, height: size, maskImage: `url("${ICON_URLS[name]}")` }}
    />
  );
}
