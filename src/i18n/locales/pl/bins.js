export default {
  title: 'Skrzynie',
  search: 'Szukaj tagu lub kodu',
  all_statuses: 'Wszystkie',
  scan_to_find: 'Zeskanuj, aby znaleźć',
  empty: {
    title: 'Brak skrzyń – zarejestruj pierwszą',
    message:
      'Wybierz typ skrzyni i zeskanuj jej dwa tagi. Zasięg nie jest potrzebny.',
  },
  no_results: {
    title: 'Nie znaleziono skrzyń',
    message: 'Wpisz ostatnie cyfry kodu, np. 123, lub część ID tagu.',
  },
  location: {
    none: 'Poza partią',
    unknown: 'Partii jeszcze nie pobrano',
    deleted: 'Już nie w gospodarstwie',
  },
  detail: {
    title: 'Szczegóły skrzyni',
    status: 'Status',
    current_batch: 'Bieżąca partia',
    created_by: 'Utworzona przez',
    created_at: 'Data utworzenia',
  },
  edit: 'Edytuj skrzynię',
  register_another: 'Zarejestruj kolejną',
  remove_from_batch: 'Usuń z partii',
  delete: {
    title: 'Usunąć {{bin}}?',
    message:
      'Zniknie ze wszystkich telefonów w gospodarstwie, a jej tagi będzie można zarejestrować ponownie.',
    confirm: 'Usuń tę skrzynię',
    done: 'Usunięto {{bin}}',
  },
  conflict: {
    refused: 'Nie przyjęto zmiany tej skrzyni',
    own_farm:
      'Tag {{letter}} należy do skrzyni {{code}} w Twoim gospodarstwie. Jeśli to ta sama skrzynia, użyj tamtego wpisu.',
    own_farm_dispatched:
      'Tag {{letter}} należy do wysłanej skrzyni {{code}}. Można ją załadować, gdy przetwórnia ją zwróci.',
    other_farm:
      'Podaj przetwórni poniższe ID tagów. Może ona przenieść skrzynię do Twojego gospodarstwa.',
    use_instead: 'Użyj {{code}}',
  },
};
