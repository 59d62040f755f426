export default {
  title: 'Verifică și confirmă',
  confirm: 'Confirmă și trimite',
  grower_code: 'Cod cultivator',
  final_hint: 'După trimitere nu se mai pot face modificări.',
  read_only_hint:
    'Lotul este trimis de cultivator sau de un coleg de la logistică.',
  not_ready: 'Nu poate fi trimis încă',
  changed: {
    title: 'Lotul tocmai s-a modificat',
    message:
      'O sincronizare a schimbat lăzile sau detaliile. Verifică-le din nou înainte de confirmare.',
    action: 'Am verificat',
    reminder: 'Verifică mai întâi modificarea de sus',
  },
  blocker: {
    no_bins: 'Adaugă cel puțin o ladă',
    too_many_bins: 'Scoate lăzi până rămân cel mult {{limit}}',
    refused_bins: 'Înlocuiește sau scoate lăzile marcate Conflict',
    dispatch_number_required: 'Introdu numărul de expediere',
    dispatch_number_format:
      'Folosește {{minLength}}–{{maxLength}} litere, cifre sau cratime',
    duplicate_dispatch_number: 'Lotul {{number}} are deja acest număr',
    haulier_required: 'Introdu transportatorul',
    vehicle_required: 'Introdu numărul de înmatriculare',
    text_length: 'Număr de caractere: {{minLength}}–{{maxLength}}',
  },
};
