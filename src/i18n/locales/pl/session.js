export default {
  descriptor: 'Zbiór porzeczek',
  tagline: 'Każda skrzynia, z pola do tłoczni.',
  sign_in: 'Zaloguj się',
  introduction: 'Użyj danych otrzymanych od przetwórni.',
  username: 'Nazwa użytkownika',
  username_required: 'Wpisz nazwę użytkownika',
  password_required: 'Wpisz hasło',
  forgotten_password: 'Nie pamiętasz hasła? Zapytaj w przetwórni.',
  language: 'Język',
  refusal: {
    wrong_credentials: 'Błędna nazwa użytkownika lub hasło',
    account_disabled: 'To konto jest wyłączone. Zapytaj w przetwórni.',
    too_many_attempts:
      'Zbyt wiele prób. Odczekaj kilka minut i spróbuj ponownie.',
    unreachable:
      'Brak połączenia z przetwórnią. Sprawdź zasięg i spróbuj ponownie.',
  },
  offline: {
    title: 'Pierwsze logowanie wymaga internetu',
    message:
      'Znajdź zasięg lub Wi-Fi i zaloguj się raz. Potem Cassis działa offline.',
    still_offline: 'Nadal brak połączenia',
  },
  expired: {
    title: 'Sesja wygasła',
    message: '{{name}}, wpisz hasło, aby zsynchronizować.',
    pending_one: '{{count, number}} oczekująca zmiana jest bezpieczna.',
    pending_few: '{{count, number}} oczekujące zmiany są bezpieczne.',
    pending_many: '{{count, number}} oczekujących zmian jest bezpiecznych.',
    pending_other: '{{count, number}} oczekujących zmian jest bezpiecznych.',
    wrong_password:
      'Błędne hasło. Jeśli zostało zresetowane, poproś przetwórnię o nowe.',
    sign_in: 'Zaloguj i synchronizuj',
    keep_working: 'Pracuj dalej offline',
  },
  sign_out: {
    action: 'Wyloguj się',
    cancel: 'Nie wylogowuj',
    title: 'Wylogować się?',
    message:
      'Dane gospodarstwa zostaną usunięte z tego telefonu. Ponowne logowanie wymaga internetu.',
    unsent_one: '{{count, number}} zmiana nie została jeszcze wysłana',
    unsent_few: '{{count, number}} zmiany nie zostały jeszcze wysłane',
    unsent_many: '{{count, number}} zmian nie zostało jeszcze wysłanych',
    unsent_other: '{{count, number}} zmian nie zostało jeszcze wysłanych',
    unsent_message:
      'Wylogowanie usuwa z telefonu niewysłane dane, więc najpierw zsynchronizuj. Ponowne logowanie wymaga internetu.',
    erase_title_one: 'Usunąć {{count, number}} niewysłaną zmianę?',
    erase_title_few: 'Usunąć {{count, number}} niewysłane zmiany?',
    erase_title_many: 'Usunąć {{count, number}} niewysłanych zmian?',
    erase_title_other: 'Usunąć {{count, number}} niewysłanych zmian?',
    erase_message:
      'Przetwórnia nigdy nie otrzyma tych danych. Tego nie można cofnąć.',
    erase_confirm: 'Usuń i wyloguj',
  },
  storage: {
    title: 'Nie udało się otworzyć zapisanych danych',
    message:
      'Nic nie zostało usunięte. Odblokuj lub uruchom ponownie telefon, sprawdź wolne miejsce i spróbuj jeszcze raz.',
    disk_full:
      'Pamięć telefonu jest pełna. Nic nie zostało usunięte. Zwolnij miejsce i spróbuj ponownie.',
    reset: 'Zresetuj Cassis na tym telefonie',
    reset_title: 'Usunąć wszystko, co zapisano w Cassis?',
    reset_message:
      'Niewysłane dane przepadną na zawsze. Zsynchronizowane skrzynie i partie wrócą po zalogowaniu, które wymaga internetu.',
    reset_confirm: 'Usuń i zacznij od nowa',
  },
  crash: {
    title: 'Coś poszło nie tak',
    restart: 'Uruchom Cassis ponownie',
  },
};
