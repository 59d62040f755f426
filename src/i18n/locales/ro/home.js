export default {
  count: {
    registered_one: 'Ladă\nînregistrată',
    registered_few: 'Lăzi\nînregistrate',
    registered_other: 'Lăzi\nînregistrate',
    draft_one: 'Lot\nciornă',
    draft_few: 'Loturi\nciornă',
    draft_other: 'Loturi\nciornă',
    submitted_one: 'Lot\ntrimis',
    submitted_few: 'Loturi\ntrimise',
    submitted_other: 'Loturi\ntrimise',
    accepted_one: 'Lot\nacceptat',
    accepted_few: 'Loturi\nacceptate',
    accepted_other: 'Loturi\nacceptate',
  },
  chart: {
    title: 'Lăzi expediate',
    period: 'Ultimele 7 zile',
  },
  continue_loading: 'Continuă încărcarea',
  no_draft: {
    title: 'Niciun camion la încărcat',
    message: 'Începe un lot nou când sosește următorul.',
  },
  banner: {
    rejected: {
      title: 'Lotul {{number}} a fost respins',
      message: 'Citește motivul și redeschide-l.',
    },
    queued: {
      title: 'Lotul {{number}} nu a fost transmis încă',
    },
    refused: {
      title: 'Lotul {{number}}: trimitere refuzată',
      message: 'Procesatorul nu are ce ai confirmat. Vezi ce trebuie corectat.',
    },
  },
  menu: {
    open: 'Meniu',
    sync_details: 'Vezi ce așteaptă să fie trimis',
    all_sent: 'Totul a fost trimis',
  },
};
