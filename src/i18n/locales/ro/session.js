export default {
  descriptor: 'Recolta de coacăze',
  tagline: 'Fiecare ladă, din câmp la presă.',
  sign_in: 'Conectează-te',
  introduction: 'Folosește datele primite de la procesator.',
  username: 'Nume de utilizator',
  username_required: 'Introdu numele de utilizator',
  password_required: 'Introdu parola',
  forgotten_password: 'Ai uitat parola? Întreabă procesatorul.',
  language: 'Limbă',
  refusal: {
    wrong_credentials: 'Numele de utilizator sau parola sunt greșite',
    account_disabled: 'Acest cont este dezactivat. Întreabă procesatorul.',
    too_many_attempts:
      'Prea multe încercări. Așteaptă câteva minute, apoi încearcă din nou.',
    unreachable:
      'Procesatorul nu a putut fi contactat. Verifică semnalul și încearcă din nou.',
  },
  offline: {
    title: 'Prima conectare necesită internet',
    message:
      'Găsește semnal sau Wi-Fi și conectează-te o dată. Apoi Cassis funcționează offline.',
    still_offline: 'Încă nu există conexiune',
  },
  expired: {
    title: 'Sesiunea a expirat',
    message: '{{name}}, introdu parola pentru sincronizare.',
    pending_one: '{{count, number}} modificare în așteptare este în siguranță.',
    pending_few:
      'Cele {{count, number}} modificări în așteptare sunt în siguranță.',
    pending_other:
      'Cele {{count, number}} de modificări în așteptare sunt în siguranță.',
    wrong_password:
      'Parolă greșită. Dacă a fost resetată, cere-o pe cea nouă de la procesator.',
    sign_in: 'Conectează-te și sincronizează',
    keep_working: 'Continuă offline',
  },
  sign_out: {
    action: 'Deconectează-te',
    cancel: 'Rămâi în cont',
    title: 'Te deconectezi?',
    message:
      'Datele fermei sunt șterse de pe acest telefon. Reconectarea necesită internet.',
    unsent_one: '{{count, number}} modificare nu a fost trimisă încă',
    unsent_few: '{{count, number}} modificări nu au fost trimise încă',
    unsent_other: '{{count, number}} de modificări nu au fost trimise încă',
    unsent_message:
      'Deconectarea șterge de pe telefon tot ce nu a fost trimis, așa că sincronizează mai întâi. Reconectarea necesită internet.',
    erase_title_one: 'Ștergi {{count, number}} modificare netrimisă?',
    erase_title_few: 'Ștergi {{count, number}} modificări netrimise?',
    erase_title_other: 'Ștergi {{count, number}} de modificări netrimise?',
    erase_message:
      'Procesatorul nu va primi niciodată aceste date. Acțiunea nu poate fi anulată.',
    erase_confirm: 'Șterge și deconectează-te',
  },
  storage: {
    title: 'Datele salvate nu au putut fi deschise',
    message:
      'Nu s-a șters nimic. Deblochează sau repornește telefonul, verifică spațiul liber, apoi încearcă din nou.',
    disk_full:
      'Memoria telefonului este plină. Nu s-a șters nimic. Eliberează spațiu, apoi încearcă din nou.',
    reset: 'Resetează Cassis pe acest telefon',
    reset_title: 'Ștergi tot ce este salvat în Cassis?',
    reset_message:
      'Ce nu a fost trimis se pierde definitiv. Lăzile și loturile sincronizate revin după conectare, care necesită internet.',
    reset_confirm: 'Șterge și începe din nou',
  },
  crash: {
    title: 'Ceva nu a mers bine',
    restart: 'Repornește Cassis',
  },
};
