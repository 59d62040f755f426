export default {
  title: 'Loturi',
  batch: 'Lot',
  batch_count_one: '{{count, number}} lot',
  batch_count_few: '{{count, number}} loturi',
  batch_count_other: '{{count, number}} de loturi',
  segment: {
    draft: 'Ciorne',
    submitted: 'Trimise',
    decided: 'Acceptate/Respinse',
  },
  empty: {
    draft: {
      title: 'Nicio ciornă',
      message: 'Începe un lot nou pentru fiecare camion încărcat.',
    },
    submitted: {
      title: 'Niciun lot trimis',
      message:
        'Un lot așteaptă aici până când procesatorul îl acceptă sau îl respinge.',
    },
    decided: {
      title: 'Nimic acceptat sau respins încă',
      message: 'Deciziile procesatorului apar aici după sincronizare.',
    },
  },
  queued: {
    title: 'Se așteaptă semnal',
    message: 'Salvat pe acest telefon. Procesatorul nu îl are încă.',
  },
  received: {
    title: 'A ajuns la procesator',
    message: 'Recepția îl va accepta sau respinge la sosirea camionului.',
  },
  rejection_reason: 'Motivul respingerii',
  reopen: 'Redeschide ca ciornă',
  omitted: {
    title_one: '{{count, number}} ladă scanată a rămas pe dinafară',
    title_few: '{{count, number}} lăzi scanate au rămas pe dinafară',
    title_other: '{{count, number}} de lăzi scanate au rămas pe dinafară',
    message:
      'Scanate pe alt telefon, dar lipsesc din lista confirmată. Anunță procesatorul dacă sunt în camion.',
  },
  view_contents_one: 'Vezi {{count, number}} ladă și notele',
  view_contents_few: 'Vezi {{count, number}} lăzi și notele',
  view_contents_other: 'Vezi {{count, number}} de lăzi și notele',
  timeline: 'Istoric',
  event: {
    created: {
      title: 'Ciornă',
      message: 'Început de {{name}}',
    },
    submitted: {
      title: 'Trimis',
      message: 'Confirmat de {{name}}',
    },
    received: {
      title: 'Sincronizat',
      message: 'Primit de procesator',
    },
    accepted: {
      title: 'Acceptat',
      message: 'Verificat la recepție de {{name}}',
    },
    rejected: {
      title: 'Respins',
      message: 'Verificat la recepție de {{name}}',
    },
    reopened: {
      title: 'Redeschis',
      message: 'Redeschis de {{name}}',
    },
    bins_returned: {
      title: 'Lăzi returnate',
      message: 'Eliberate de {{name}}',
    },
  },
  docket: {
    title: 'Aviz de expediere',
    total: 'Total',
    share: 'Distribuie avizul',
    failed: 'Avizul nu a putut fi distribuit. Încearcă din nou.',
  },
};
