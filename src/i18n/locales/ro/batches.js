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
    message:
      'Procesatorul nu îl are încă. Ține Cassis deschis unde există semnal.',
  },
  received: {
    title: 'Datele au ajuns la procesator',
    message: 'Recepția îl va accepta sau respinge la sosirea camionului.',
  },
  rejection_reason: 'Motivul respingerii',
  reopen: 'Redeschide drept ciornă',
  omitted: {
    title_one: '{{count, number}} ladă scanată a rămas pe dinafară',
    title_few: '{{count, number}} lăzi scanate au rămas pe dinafară',
    title_other: '{{count, number}} de lăzi scanate au rămas pe dinafară',
    message:
      'Acestea lipsesc din lista confirmată. Anunță procesatorul dacă sunt în camion.',
  },
  view_contents_one: 'Vezi {{count, number}} ladă și observațiile',
  view_contents_few: 'Vezi {{count, number}} lăzi și observațiile',
  view_contents_other: 'Vezi {{count, number}} de lăzi și observațiile',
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
    share: 'Trimite avizul',
    failed: 'Avizul nu a putut fi distribuit. Încearcă din nou.',
  },
  queued_expired: {
    title: 'Se așteaptă parola ta',
    message:
      'Procesatorul nu îl are încă. Sincronizează pentru a te reconecta.',
  },
};
