export default {
  saved: 'Ciornă · salvată pe telefon',
  dispatch_details: 'Detalii expediere',
  review: 'Verifică',
  just_added: 'Adăugată acum',
  remove: 'Scoate',
  remove_bin: 'Scoate {{bin}}',
  removed: '{{bin}} a fost scoasă',
  haulier_hint: 'Scrie sau alege unul recent',
  recent_hauliers: 'Transportatori recenți',
  notes_placeholder: 'Ce ar trebui să știe recepția',
  empty: {
    title: 'Nicio ladă în camion încă',
    message:
      'Pornește scanarea o dată, apoi apropie telefonul de fiecare ladă încărcată.',
  },
  delete: {
    action: 'Șterge ciorna',
    title: 'Ștergi lotul {{number}}?',
    message:
      'Detaliile de expediere se șterg, iar lăzile redevin înregistrate.',
    done: 'Lotul {{number}} a fost șters',
  },
  refused: {
    title: 'Trimitere refuzată',
    missing_bins: 'Confirmate, dar nu mai sunt în acest lot:',
  },
  duplicates: {
    title_one: '{{count, number}} ladă a fost înregistrată de două ori',
    title_few: '{{count, number}} lăzi au fost înregistrate de două ori',
    title_other: '{{count, number}} de lăzi au fost înregistrate de două ori',
    message:
      'Ferma are deja aceste etichete. Pune înregistrările existente în acest lot, chiar și din altă ciornă.',
    action: 'Folosește lăzile existente',
  },
  closed: {
    title: 'Acest lot a fost trimis',
    message:
      'Nu se mai pot adăuga lăzi. Folosește alt lot pentru următorul camion.',
    go_home: 'Mergi la ecranul principal',
  },
};
