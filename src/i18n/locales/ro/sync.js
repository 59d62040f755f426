export default {
  title: 'Detalii sincronizare',
  next_attempt: 'Următoarea încercare la {{time}}',
  state: {
    syncing: {
      title: 'Se sincronizează…',
      message: 'Poți lucra în continuare.',
    },
    expired: {
      title: 'Este nevoie de parolă',
      message: 'Sincronizează pentru a te conecta. Datele sunt în siguranță.',
    },
    offline: {
      title: 'Fără conexiune',
      message: 'Datele sunt în siguranță și se trimit când revine semnalul.',
    },
    ready: {
      title: 'Conectat',
      message: 'Modificările se trimit automat.',
    },
  },
  failure: {
    weak_signal: 'Semnal slab. Datele sunt în siguranță pe acest telefon.',
    blocked:
      'Procesatorul nu a răspuns. Pe Wi-Fi, verifică dacă rețeaua cere autentificare.',
    server:
      'Sistemul procesatorului este indisponibil. Datele sunt în siguranță pe acest telefon.',
    storage: 'Telefonul nu a putut salva actualizarea. Verifică spațiul liber.',
  },
  result: {
    finished: 'Sincronizare încheiată',
    failed: 'Sincronizarea a eșuat. Datele sunt în siguranță pe acest telefon.',
    refused: 'Unele modificări au fost refuzate. Vezi detaliile sincronizării.',
  },
  download: {
    title: 'Se descarcă datele fermei',
    progress: '{{storedCount, number}} din {{totalCount, number}}',
  },
  empty: {
    title: 'Nimic în așteptare',
    message: 'Tot ce s-a făcut pe acest telefon a ajuns la procesator.',
  },
  waiting: 'De trimis',
  oldest_first: 'Cele mai vechi primele',
  refused: 'Refuzat',
  retry: 'Reîncearcă',
  discard: {
    title: 'Abandonezi această modificare?',
    message: 'Nu va fi trimisă, iar versiunea procesatorului rămâne.',
    creation_message:
      'Această înregistrare există doar pe acest telefon și va fi ștearsă.',
  },
  operation: {
    register_bin: 'Înregistrarea lăzii {{bin}}',
    edit_bin: 'Actualizarea lăzii {{bin}}',
    add_bin: 'Adăugarea {{bin}} în lotul {{number}}',
    remove_bin: 'Scoaterea {{bin}} din lotul {{number}}',
    delete_bin: 'Ștergerea lăzii {{bin}}',
    create_batch: 'Salvarea lotului {{number}}',
    edit_batch: 'Actualizarea lotului {{number}}',
    delete_batch: 'Ștergerea lotului {{number}}',
    submit_batch: 'Trimiterea lotului {{number}}',
    reopen_batch: 'Redeschiderea lotului {{number}}',
  },
  refusal: {
    duplicate_tag:
      'Etichetă înregistrată deja în altă parte – contactează asistența',
    bin_not_registered:
      'Alt telefon a încărcat sau a expediat deja această ladă.',
    bin_not_found: 'Această ladă a fost ștearsă sau nu mai este la ferma ta.',
    batch_not_found: 'Procesatorul nu are acest lot.',
    batch_not_draft: 'Lotul fusese deja trimis de pe alt telefon.',
    batch_not_empty:
      'Alt telefon a scanat lăzi în această ciornă, așa că a fost păstrată.',
    batch_not_rejected: 'Lotul a fost deja trimis din nou.',
    superseded:
      'Lada a fost scanată, scoasă sau returnată ulterior, iar ultima modificare contează.',
    rejected_since: 'Procesatorul a respins lotul după această acțiune.',
    duplicate_dispatch_number:
      'Alt lot a fost trimis cu același număr de expediere. Schimbă-l și trimite din nou.',
    bins_unavailable:
      'Unele lăzi erau deja expediate, returnate, șterse sau înregistrate de două ori. Verifică lista și trimite din nou.',
    forbidden: 'Contul tău nu mai are voie să facă acest lucru.',
    other_reason:
      'Sistemul procesatorului nu a acceptat modificarea. Reîncearcă sau contactează asistența.',
  },
  scans: {
    title_one: '{{count, number}} scanare a fost refuzată',
    title_few: '{{count, number}} scanări au fost refuzate',
    title_other: '{{count, number}} de scanări au fost refuzate',
    discard: 'Abandonează tot',
    retry: 'Reîncearcă tot',
    discard_message:
      'Dacă le abandonezi, fiecare ladă rămâne unde o are procesatorul.',
  },
};
