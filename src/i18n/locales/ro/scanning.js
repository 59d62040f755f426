export default {
  title: 'Scanare continuă',
  paused: 'Pauză – atinge pentru a scana',
  room_left: 'Locuri libere: {{total}}',
  lorry_full: 'Camionul este plin',
  last_added: 'Ultima ladă adăugată',
  add_by_code: 'Adaugă după cod',
  add_by_code_hint: 'Atinge o ladă pentru a o adăuga în lot.',
  unsupported_message:
    'Poți încărca totuși camionul: adaugă lăzile înregistrate după cod.',
  ready: {
    title: 'Gata pentru următoarea ladă',
    message: 'Apropie telefonul de oricare etichetă',
  },
  outcome: {
    added: '{{bin}} a fost adăugată',
    repeated: '{{bin}} este deja în acest lot',
    dispatched: 'Neadăugată: {{bin}} este expediată',
    batch_full: 'Neadăugată: lotul este plin',
    in_other_draft: 'Neadăugată: {{bin}} este în lotul {{number}}',
    unknown_tag: 'Neadăugată: etichetă necunoscută',
  },
  advice: {
    dispatched: 'Dacă s-a întors goală, scaneaz-o din nou după sincronizare.',
    batch_full:
      'Numărul maxim de lăzi într-un lot este {{limit}}. Începe altul pentru restul.',
    rejected:
      'Lotul ei a fost respins. Redeschide acel lot pentru a elibera lăzile.',
  },
  unknown: {
    title: 'Etichetă necunoscută',
    message: '{{tagId}} nu este pe nicio ladă cunoscută de acest telefon.',
    register: 'Înregistrează această ladă',
  },
  move: {
    title: 'În lotul {{number}}',
    message: '{{bin}} este deja în altă ciornă. O muți în acest lot?',
    will_have_one: 'Va avea {{count, number}} ladă',
    will_have_few: 'Va avea {{count, number}} lăzi',
    will_have_other: 'Va avea {{count, number}} de lăzi',
    confirm: 'Mută în lotul {{number}}',
    confirm_all: 'Mută tot ce scanez din lotul {{number}}',
    cancel: 'Lasă în lotul {{number}}',
  },
};
