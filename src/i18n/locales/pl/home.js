export default {
  count: {
    registered_one: 'Skrzynia\nzarejestr.',
    registered_few: 'Skrzynie\nzarejestr.',
    registered_many: 'Skrzyń\nzarejestr.',
    registered_other: 'Skrzyń\nzarejestr.',
    draft_one: 'Partia\nrobocza',
    draft_few: 'Partie\nrobocze',
    draft_many: 'Partii\nroboczych',
    draft_other: 'Partii\nroboczych',
    submitted_one: 'Partia\nzgłoszona',
    submitted_few: 'Partie\nzgłoszone',
    submitted_many: 'Partii\nzgłoszonych',
    submitted_other: 'Partii\nzgłoszonych',
    accepted_one: 'Partia\nprzyjęta',
    accepted_few: 'Partie\nprzyjęte',
    accepted_many: 'Partii\nprzyjętych',
    accepted_other: 'Partii\nprzyjętych',
  },
  chart: {
    title: 'Wysłane skrzynie',
    period: 'Ostatnie 7 dni',
  },
  continue_loading: 'Kontynuuj załadunek',
  no_draft: {
    title: 'Nie trwa żaden załadunek',
    message: 'Zacznij nową partię, gdy przyjedzie ciężarówka.',
  },
  banner: {
    rejected: {
      title: 'Partia {{number}} została odrzucona',
      message: 'Sprawdź powód i otwórz ją ponownie.',
    },
    queued: {
      title: 'Partia {{number}} nie została jeszcze przesłana',
    },
    refused: {
      title: 'Partia {{number}}: zgłoszenie nieprzyjęte',
      message: 'Przetwórnia nie ma potwierdzonych danych. Zobacz, co poprawić.',
    },
  },
  menu: {
    open: 'Menu',
    sync_details: 'Zobacz, co czeka na wysłanie',
    all_sent: 'Wszystko zostało wysłane',
  },
};
