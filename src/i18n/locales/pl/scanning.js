export default {
  title: 'Skanowanie ciągłe',
  paused: 'Pauza – dotknij, aby skanować',
  room_left: 'Wolne miejsca: {{total}}',
  lorry_full: 'Ciężarówka jest pełna',
  last_added: 'Ostatnio dodana',
  add_by_code: 'Dodaj po kodzie',
  add_by_code_hint: 'Dotknij skrzyni, aby dodać ją do partii.',
  unsupported_message:
    'Nadal możesz ładować: dodawaj zarejestrowane skrzynie po kodzie.',
  ready: {
    title: 'Gotowe na kolejną skrzynię',
    message: 'Przyłóż telefon do dowolnego tagu',
  },
  outcome: {
    added: 'Dodano {{bin}}',
    repeated: '{{bin}} jest już w tej partii',
    dispatched: 'Nie dodano: {{bin}} jest wysłana',
    batch_full: 'Nie dodano: partia jest pełna',
    in_other_draft: 'Nie dodano: {{bin}} jest w partii {{number}}',
    unknown_tag: 'Nie dodano: nieznany tag',
  },
  advice: {
    dispatched: 'Jeśli wróciła pusta, zeskanuj ją ponownie po synchronizacji.',
    batch_full:
      'Limit skrzyń w partii to {{limit}}. Dla pozostałych zacznij nową.',
    rejected:
      'Jej partia została odrzucona. Otwórz ją ponownie, aby zwolnić skrzynie.',
  },
  unknown: {
    title: 'Nieznany tag',
    message: '{{tagId}} nie należy do żadnej skrzyni znanej temu telefonowi.',
    register: 'Zarejestruj tę skrzynię',
  },
  move: {
    title: 'W partii {{number}}',
    message: '{{bin}} jest już w innej partii roboczej. Przenieść ją tutaj?',
    will_have_one: 'Będzie {{count, number}} skrzynia',
    will_have_few: 'Będą {{count, number}} skrzynie',
    will_have_many: 'Będzie {{count, number}} skrzyń',
    will_have_other: 'Będzie {{count, number}} skrzyń',
    confirm: 'Przenieś do partii {{number}}',
    confirm_all: 'Przenoś każdą skanowaną z partii {{number}}',
    cancel: 'Zostaw w partii {{number}}',
  },
};
