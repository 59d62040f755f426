export default {
  saved: 'Robocza · zapisana w telefonie',
  dispatch_details: 'Dane wysyłki',
  review: 'Sprawdź',
  just_added: 'Właśnie dodana',
  remove: 'Usuń',
  remove_bin: 'Usuń {{bin}}',
  removed: 'Usunięto {{bin}} z partii',
  haulier_hint: 'Wpisz lub wybierz z ostatnich',
  recent_hauliers: 'Ostatni przewoźnicy',
  notes_placeholder: 'Informacje dla punktu przyjęć',
  empty: {
    title: 'Na ciężarówce nie ma jeszcze skrzyń',
    message:
      'Włącz skanowanie raz i przykładaj telefon do każdej ładowanej skrzyni.',
  },
  delete: {
    action: 'Usuń partię roboczą',
    title: 'Usunąć partię {{number}}?',
    message:
      'Dane wysyłki zostaną usunięte, a skrzynie wrócą do zarejestrowanych.',
    done: 'Usunięto partię {{number}}',
  },
  refused: {
    title: 'Zgłoszenie nieprzyjęte',
    missing_bins: 'Potwierdzone, ale już poza tą partią:',
  },
  duplicates: {
    title_one: '{{count, number}} skrzynię zarejestrowano dwukrotnie',
    title_few: '{{count, number}} skrzynie zarejestrowano dwukrotnie',
    title_many: '{{count, number}} skrzyń zarejestrowano dwukrotnie',
    title_other: '{{count, number}} skrzyń zarejestrowano dwukrotnie',
    message:
      'Gospodarstwo ma już te tagi. Wstaw istniejące wpisy do tej partii, także z innej partii roboczej.',
    action: 'Użyj istniejących skrzyń',
  },
  closed: {
    title: 'Ta partia została zgłoszona',
    message:
      'Nie można już dodawać skrzyń. Użyj innej partii dla kolejnej ciężarówki.',
    go_home: 'Przejdź do ekranu głównego',
  },
};
