export default {
  title: 'Partie',
  batch: 'Partia',
  batch_count_one: '{{count, number}} partia',
  batch_count_few: '{{count, number}} partie',
  batch_count_many: '{{count, number}} partii',
  batch_count_other: '{{count, number}} partii',
  segment: {
    draft: 'Robocze',
    submitted: 'Zgłoszone',
    decided: 'Rozpatrzone',
  },
  empty: {
    draft: {
      title: 'Brak partii roboczych',
      message: 'Dla każdej ładowanej ciężarówki zacznij nową partię.',
    },
    submitted: {
      title: 'Brak zgłoszonych partii',
      message: 'Partia czeka tu, aż przetwórnia ją przyjmie lub odrzuci.',
    },
    decided: {
      title: 'Nic jeszcze nie przyjęto ani nie odrzucono',
      message: 'Decyzje przetwórni pojawią się tu po synchronizacji.',
    },
  },
  queued: {
    title: 'Czeka na zasięg',
    message:
      'Przetwórnia jeszcze jej nie ma. Zostaw aplikację otwartą tam, gdzie jest zasięg.',
  },
  received: {
    title: 'Zgłoszenie dotarło do przetwórni',
    message: 'Punkt przyjęć rozpatrzy ją po przyjeździe ciężarówki.',
  },
  rejection_reason: 'Powód odrzucenia',
  reopen: 'Otwórz jako roboczą',
  omitted: {
    title_one: 'Pominięto {{count, number}} zeskanowaną skrzynię',
    title_few: 'Pominięto {{count, number}} zeskanowane skrzynie',
    title_many: 'Pominięto {{count, number}} zeskanowanych skrzyń',
    title_other: 'Pominięto {{count, number}} zeskanowanych skrzyń',
    message:
      'Nie ma ich na potwierdzonej liście. Powiadom przetwórnię, jeśli są na ciężarówce.',
  },
  view_contents_one: 'Zobacz {{count, number}} skrzynię i uwagi',
  view_contents_few: 'Zobacz {{count, number}} skrzynie i uwagi',
  view_contents_many: 'Zobacz {{count, number}} skrzyń i uwagi',
  view_contents_other: 'Zobacz {{count, number}} skrzyń i uwagi',
  timeline: 'Historia',
  event: {
    created: {
      title: 'Robocza',
      message: 'Rozpoczęcie: {{name}}',
    },
    submitted: {
      title: 'Zgłoszona',
      message: 'Potwierdzenie: {{name}}',
    },
    received: {
      title: 'Przesłana',
      message: 'Odebrana przez przetwórnię',
    },
    accepted: {
      title: 'Przyjęta',
      message: 'Kontrola przy przyjęciu: {{name}}',
    },
    rejected: {
      title: 'Odrzucona',
      message: 'Kontrola przy przyjęciu: {{name}}',
    },
    reopened: {
      title: 'Otwarta ponownie',
      message: 'Otwarcie: {{name}}',
    },
    bins_returned: {
      title: 'Skrzynie zwrócone',
      message: 'Zwrot: {{name}}',
    },
  },
  docket: {
    title: 'Kwit wysyłki',
    total: 'Razem',
    share: 'Udostępnij kwit',
    failed: 'Nie udało się udostępnić kwitu. Spróbuj ponownie.',
  },
  queued_expired: {
    title: 'Czeka na Twoje hasło',
    message:
      'Przetwórnia jeszcze jej nie ma. Zsynchronizuj, aby zalogować się ponownie.',
  },
};
