export default {
  title: 'Lăzi',
  search: 'Caută etichetă sau cod',
  all_statuses: 'Toate',
  scan_to_find: 'Scanează pentru a găsi',
  empty: {
    title: 'Nicio ladă încă – înregistrează prima ladă',
    message:
      'Alege tipul lăzii și scanează cele două etichete. Nu ai nevoie de semnal.',
  },
  no_results: {
    title: 'Nicio ladă găsită',
    message:
      'Încearcă ultimele cifre ale codului, de exemplu 123, sau o parte din ID-ul etichetei.',
  },
  location: {
    none: 'În niciun lot',
    unknown: 'Lot nedescărcat încă',
    deleted: 'Nu mai este la ferma ta',
  },
  detail: {
    title: 'Detalii ladă',
    status: 'Stare',
    current_batch: 'Lot curent',
    created_by: 'Creată de',
    created_at: 'Creată la',
  },
  edit: 'Editează lada',
  register_another: 'Înregistrează alta',
  remove_from_batch: 'Scoate din lot',
  delete: {
    title: 'Ștergi {{bin}}?',
    message:
      'Dispare de pe toate telefoanele fermei, iar etichetele pot fi înregistrate din nou.',
    confirm: 'Șterge această ladă',
    done: '{{bin}} a fost ștearsă',
  },
  conflict: {
    refused: 'O modificare a lăzii a fost refuzată',
    own_farm:
      'Eticheta {{letter}} aparține lăzii {{code}} de la ferma ta. Dacă este aceeași ladă, folosește acea înregistrare.',
    own_farm_dispatched:
      'Eticheta {{letter}} aparține lăzii {{code}}, care este expediată. Poate fi încărcată după ce o returnează procesatorul.',
    other_farm:
      'Comunică procesatorului ID-urile de mai jos. El poate muta lada la ferma ta.',
    use_instead: 'Folosește {{code}}',
  },
};
