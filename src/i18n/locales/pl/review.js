export default {
  title: 'Sprawdź i potwierdź',
  confirm: 'Potwierdź i zgłoś',
  grower_code: 'Kod plantatora',
  final_hint: 'Po zgłoszeniu nie można nic zmienić.',
  read_only_hint: 'Partię zgłasza plantator lub osoba z logistyki.',
  not_ready: 'Nie można jeszcze zgłosić',
  changed: {
    title: 'Ta partia właśnie się zmieniła',
    message:
      'Synchronizacja zmieniła skrzynie lub dane. Sprawdź je ponownie przed potwierdzeniem.',
    action: 'Sprawdzone',
    reminder: 'Najpierw sprawdź zmianę powyżej',
  },
  blocker: {
    no_bins: 'Dodaj co najmniej jedną skrzynię',
    too_many_bins: 'Usuń skrzynie, aby zostało najwyżej {{limit}}',
    refused_bins: 'Zastąp lub usuń skrzynie oznaczone jako Konflikt',
    dispatch_number_required: 'Wpisz numer wysyłki',
    dispatch_number_format:
      'Użyj {{minLength}}–{{maxLength}} liter, cyfr lub łączników',
    duplicate_dispatch_number: 'Partia {{number}} ma już ten numer',
    haulier_required: 'Wpisz przewoźnika',
    vehicle_required: 'Wpisz numer rejestracyjny',
    text_length: 'Użyj {{minLength}}–{{maxLength}} znaków',
  },
};
