import batchBuilder from './batchBuilder';
import batches from './batches';
import bins from './bins';
import common from './common';
import home from './home';
import registerBin from './registerBin';
import review from './review';
import scanning from './scanning';
import session from './session';
import sync from './sync';

export default {
  batchBuilder,
  batches,
  bins,
  common,
  home,
  registerBin,
  review,
  scanning,
  session,
  sync,
};
