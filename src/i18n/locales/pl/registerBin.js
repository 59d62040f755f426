export default {
  progress: 'Krok {{number}} z {{total}}',
  step: {
    type: 'Typ',
    tags: 'Tagi',
    notes: 'Uwagi',
  },
  no_types: {
    title: 'Nie pobrano jeszcze typów skrzyń – połącz się raz',
    message:
      'Jeśli po synchronizacji lista jest pusta, poproś przetwórnię o ich dodanie.',
  },
  type: {
    heading: 'Wybierz typ skrzyni',
    used_last: 'Ostatnio używany',
    on_farm: '{{total, number}} w gospodarstwie',
    hint: 'Typy skrzyń ustala przetwórnia.',
    next_tags: 'Dalej: skanuj tagi',
    next_notes: 'Dalej: sprawdź i zapisz',
  },
  scan: {
    title: 'Teraz zeskanuj tag {{letter}}',
    first_message: 'Przytrzymaj telefon przy pierwszym tagu, aż zawibruje.',
    second_message: 'Przytrzymaj telefon przy drugim tagu, aż zawibruje.',
    action: 'Skanuj tag {{letter}}',
    rescan: 'Powtórz {{letter}}',
    complete: 'Oba tagi odczytane',
    next: 'Dalej',
  },
  equal_tags: {
    title: 'Tagi muszą się różnić',
    message: 'To znowu tag A. Przed zapisem zeskanuj drugi tag skrzyni.',
  },
  duplicate: {
    title: 'Ten tag jest już na skrzyni',
    message:
      'Tag może należeć tylko do jednej skrzyni, więc nie można go użyć ponownie.',
    heading: 'Skrzynia z tym tagiem',
    view_bin: 'Zobacz skrzynię',
    scan_again: 'Zeskanuj inny tag',
    created_on: 'Utworzona {{date}}',
  },
  notes: {
    heading: 'Sprawdź i zapisz',
    change_type: 'Zmień',
    hint: 'Zapisuje się od razu w telefonie. Kod skrzyni pojawi się po synchronizacji.',
  },
  not_added:
    'Zarejestrowano, ale nie dodano: partia jest pełna lub nie jest już robocza.',
};
