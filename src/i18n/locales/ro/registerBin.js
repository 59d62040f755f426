export default {
  progress: 'Pasul {{number}} din {{total}}',
  step: {
    type: 'Tip',
    tags: 'Etichete',
    notes: 'Observații',
  },
  no_types: {
    title: 'Tipurile de lăzi nu sunt descărcate încă – conectează-te o dată',
    message:
      'Dacă lista rămâne goală după sincronizare, cere procesatorului să le adauge.',
  },
  type: {
    heading: 'Alege tipul de ladă',
    used_last: 'Folosit ultima dată',
    on_farm: '{{total, number}} la ferma ta',
    hint: 'Tipurile de lăzi sunt stabilite de procesator.',
    next_tags: 'Continuă: scanează etichetele',
    next_notes: 'Continuă: verifică și salvează',
  },
  scan: {
    title: 'Acum scanează eticheta {{letter}}',
    first_message: 'Ține telefonul lipit de prima etichetă până vibrează.',
    second_message: 'Ține telefonul lipit de a doua etichetă până vibrează.',
    action: 'Scanează {{letter}}',
    rescan: 'Rescanează {{letter}}',
    complete: 'Ambele etichete sunt citite',
    next: 'Continuă',
  },
  equal_tags: {
    title: 'Etichetele trebuie să fie diferite',
    message:
      'A fost din nou eticheta A. Scanează cealaltă etichetă înainte de salvare.',
  },
  duplicate: {
    title: 'Eticheta este deja pe o ladă',
    message:
      'O etichetă poate aparține unei singure lăzi, deci lada nu poate fi salvată cu ea.',
    heading: 'Lada care o are',
    view_bin: 'Vezi lada',
    scan_again: 'Scanează altă etichetă',
    created_on: 'Creată pe {{date}}',
  },
  notes: {
    heading: 'Verifică și salvează',
    change_type: 'Schimbă',
    hint: 'Se salvează imediat pe telefon. Codul lăzii sosește la următoarea sincronizare.',
  },
  not_added:
    'Înregistrată, dar neadăugată: lotul este plin sau nu mai este ciornă.',
};
