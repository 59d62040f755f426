export default {
  title: 'Synchronizacja',
  next_attempt: 'Następna próba o {{time}}',
  state: {
    syncing: {
      title: 'Trwa synchronizacja…',
      message: 'Możesz pracować dalej.',
    },
    expired: {
      title: 'Potrzebne hasło',
      message: 'Zsynchronizuj, aby się zalogować. Dane są bezpieczne.',
    },
    offline: {
      title: 'Brak połączenia',
      message: 'Dane są bezpieczne i zostaną wysłane, gdy wróci zasięg.',
    },
    ready: {
      title: 'Połączono',
      message: 'Zmiany są wysyłane automatycznie.',
    },
  },
  failure: {
    weak_signal: 'Słaby zasięg. Dane są bezpieczne w tym telefonie.',
    blocked:
      'Przetwórnia nie odpowiada. Sprawdź, czy sieć Wi-Fi nie wymaga logowania.',
    server:
      'System przetwórni jest niedostępny. Dane są bezpieczne w tym telefonie.',
    storage: 'Telefon nie mógł zapisać zmian. Sprawdź wolne miejsce.',
  },
  result: {
    finished: 'Synchronizacja zakończona',
    failed:
      'Synchronizacja nie powiodła się. Dane są bezpieczne w tym telefonie.',
    refused: 'Części zmian nie przyjęto. Zobacz szczegóły synchronizacji.',
  },
  download: {
    title: 'Pobieranie danych',
    progress: '{{storedCount, number}} z {{totalCount, number}}',
  },
  empty: {
    title: 'Nic nie czeka',
    message: 'Wszystko z tego telefonu dotarło do przetwórni.',
  },
  waiting: 'Czeka na wysłanie',
  oldest_first: 'Od najstarszych',
  refused: 'Odmowa',
  retry: 'Ponów',
  discard: {
    title: 'Porzucić tę zmianę?',
    message: 'Nie zostanie wysłana i pozostanie wersja przetwórni.',
    creation_message:
      'Ten wpis istnieje tylko w tym telefonie i zostanie usunięty.',
  },
  operation: {
    register_bin: 'Rejestracja skrzyni {{bin}}',
    edit_bin: 'Zmiana skrzyni {{bin}}',
    add_bin: 'Dodanie {{bin}} do partii {{number}}',
    remove_bin: 'Usunięcie {{bin}} z partii {{number}}',
    delete_bin: 'Usunięcie skrzyni {{bin}}',
    create_batch: 'Zapis partii {{number}}',
    edit_batch: 'Zmiana danych partii {{number}}',
    delete_batch: 'Usunięcie partii {{number}}',
    submit_batch: 'Zgłoszenie partii {{number}}',
    reopen_batch: 'Ponowne otwarcie partii {{number}}',
  },
  refusal: {
    duplicate_tag:
      'Tag jest już zarejestrowany gdzie indziej – skontaktuj się z pomocą',
    bin_not_registered: 'Inny telefon już załadował lub wysłał tę skrzynię.',
    bin_not_found:
      'Ta skrzynia została usunięta lub nie należy już do gospodarstwa.',
    batch_not_found: 'Przetwórnia nie ma tej partii.',
    batch_not_draft: 'Partię zgłoszono już z innego telefonu.',
    batch_not_empty:
      'Inny telefon dodał skrzynie do tej partii, więc została zachowana.',
    batch_not_rejected: 'Partię zgłoszono już ponownie.',
    superseded:
      'Skrzynię później zeskanowano, usunięto lub zwrócono, a liczy się późniejsza zmiana.',
    rejected_since: 'Przetwórnia odrzuciła partię już po tej czynności.',
    duplicate_dispatch_number:
      'Zgłoszono inną partię z tym samym numerem wysyłki. Zmień go i zgłoś ponownie.',
    bins_unavailable:
      'Część skrzyń już wysłano, zwrócono, usunięto lub zarejestrowano dwukrotnie. Sprawdź listę i zgłoś ponownie.',
    forbidden: 'Twoje konto nie ma już do tego uprawnień.',
    other_reason:
      'System przetwórni nie przyjął tej zmiany. Ponów lub skontaktuj się z pomocą.',
  },
  scans: {
    title_one: 'Nie przyjęto {{count, number}} skanu',
    title_few: 'Nie przyjęto {{count, number}} skanów',
    title_many: 'Nie przyjęto {{count, number}} skanów',
    title_other: 'Nie przyjęto {{count, number}} skanów',
    discard: 'Porzuć wszystkie',
    retry: 'Ponów wszystkie',
    discard_message:
      'Po porzuceniu każda skrzynia zostanie tam, gdzie ma ją przetwórnia.',
  },
};
