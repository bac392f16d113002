id: weekend-plans
chapterId: verbs
titles:
  en: Weekend plans
  de: Pläne fürs Wochenende
  it: Piani per il fine settimana
  fr: Projets pour le week-end
setting:
  en: On Friday, Ursina runs into her friend Curdin. She has an invitation for him.
  de: Am Freitag begegnet Ursina ihrem alten Freund Curdin. Sie hat eine Einladung für ihn.
  it: Venerdì Ursina incontra il suo amico Curdin. Ha un invito per lui.
  fr: Vendredi, Ursina croise son ami Curdin. Elle a une invitation pour lui.
lines:
  - speaker: Ursina
    rm: Curdin, has ti gia plans per la fin d'jamna?
    meanings:
      en: Curdin, do you have plans for the weekend yet?
      de: Curdin, hast du schon Pläne fürs Wochenende?
      it: Curdin, hai già dei piani per il fine settimana?
      fr: Curdin, tu as déjà des projets pour le week-end ?
  - speaker: Curdin
    rm: Gie, sonda vi jeu durmir tochen miezdi.
    meanings:
      en: Yes, on Saturday I want to sleep until noon.
      de: Ja, am Samstag will ich bis Mittag schlafen.
      it: Sì, sabato voglio dormire fino a mezzogiorno.
      fr: Oui, samedi, je veux dormir jusqu'à midi.
  - speaker: Ursina
    rm: E suenter? Jeu less envidar tei a gentar.
    meanings:
      en: And afterwards? I'd like to invite you to lunch.
      de: Und danach? Ich möchte dich zum Mittagessen einladen.
      it: E dopo? Vorrei invitarti a pranzo.
      fr: Et après ? J'aimerais t'inviter à déjeuner.
  - speaker: Curdin
    rm: Buna idea! Duei jeu purtar enzatgei?
    meanings:
      en: Good idea! Should I bring anything?
      de: Gute Idee! Soll ich etwas mitbringen?
      it: Buona idea! Devo portare qualcosa?
      fr: Bonne idée ! Je dois apporter quelque chose ?
  - speaker: Ursina
    rm: Quei ei buca necessari. Sas ti denton vegnir pli baul?
    meanings:
      en: That isn't necessary. But can you come earlier?
      de: Das ist nicht nötig. Kannst du aber früher kommen?
      it: Non è necessario. Però puoi venire prima?
      fr: Ce n'est pas nécessaire. Mais tu peux venir plus tôt ?
  - speaker: Curdin
    rm: Secapescha. Allas endisch?
    meanings:
      en: Of course. At eleven?
      de: Selbstverständlich. Um elf?
      it: Certo. Alle undici?
      fr: Bien sûr. À onze heures ?
  - speaker: Ursina
    rm: Forsa gia allas otg?
    meanings:
      en: Perhaps as early as eight?
      de: Vielleicht schon um acht?
      it: Forse già alle otto?
      fr: Peut-être dès huit heures ?
  - speaker: Curdin
    rm: Gentar allas otg? Ursina, di la verdad!
    meanings:
      en: Lunch at eight? Ursina, tell the truth!
      de: Mittagessen um acht? Ursina, sag die Wahrheit!
      it: Pranzo alle otto? Ursina, di' la verità!
      fr: Déjeuner à huit heures ? Ursina, dis la vérité !
  - speaker: Ursina
    rm: Jeu stoi midar casa e pos buc alzar il canapé.
    meanings:
      en: I have to move house and I can't lift the sofa.
      de: Ich muss umziehen und kann das Sofa nicht heben.
      it: Devo traslocare e non ce la faccio ad alzare il divano.
      fr: Je dois déménager et je ne peux pas soulever le canapé.
  - speaker: Curdin
    rm: E tgi gida aunc?
    meanings:
      en: And who else is helping?
      de: Und wer hilft sonst noch?
      it: E chi altro aiuta?
      fr: Et qui d'autre vient aider ?
  - speaker: Ursina
    rm: Negin. Tuts vulan durmir tochen miezdi.
    meanings:
      en: Nobody. They all want to sleep until noon.
      de: Niemand. Alle wollen bis Mittag schlafen.
      it: Nessuno. Vogliono tutti dormire fino a mezzogiorno.
      fr: Personne. Ils veulent tous dormir jusqu'à midi.
  - speaker: Curdin
    rm: Bien, jeu vegnel. Mo lu survegnel jeu dus desserts!
    meanings:
      en: All right, I'll come. But then I get two desserts!
      de: Gut, ich komme. Aber dann bekomme ich zwei Desserts!
      it: Va bene, vengo. Ma allora mi spettano due dessert!
      fr: Bon, je viens. Mais alors, j'aurai deux desserts !
