id: town-office
chapterId: village
titles:
  en: At the town office
  de: Auf der Gemeindekanzlei
  it: In cancelleria comunale
  fr: Au secrétariat communal
setting:
  en: Nina has just moved to the village and comes to register. Luregn, the clerk, is very pleased to see her.
  de: Nina ist eben ins Dorf gezogen und will sich anmelden. Luregn, der Gemeindeschreiber, freut sich sehr über den Besuch.
  it: Nina si è appena trasferita in paese e viene a registrarsi. Luregn, il segretario comunale, è molto contento di vederla.
  fr: Nina vient de s'installer au village et passe s'inscrire. Luregn, le secrétaire communal, est ravi de la voir.
lines:
  - speaker: Nina
    rm: Bien di! Jeu hai dapi gliendisdis miu domicil cheu el vitg.
    meanings:
      en: Hello! I have been resident here in the village since Monday.
      de: Guten Tag! Ich habe seit Montag meinen Wohnsitz hier im Dorf.
      it: Buongiorno! Da lunedì ho il domicilio qui in paese.
      fr: Bonjour ! J'ai mon domicile ici, au village, depuis lundi.
  - speaker: Luregn
    rm: Beinvegni en nossa vischnaunca! Vies num e Vossa schlatteina, per plascher?
    meanings:
      en: Welcome to our municipality! Your first name and surname, please?
      de: Willkommen in unserer Gemeinde! Ihr Vorname und Ihr Familienname, bitte?
      it: Benvenuta nel nostro comune! Il Suo nome e cognome, per favore?
      fr: Bienvenue dans notre commune ! Votre prénom et votre nom, s'il vous plaît ?
  - speaker: Nina
    rm: Nina Casanova. Ston ins suttascriver enzatgei?
    meanings:
      en: Nina Casanova. Does one have to sign anything?
      de: Nina Casanova. Muss man etwas unterschreiben?
      it: Nina Casanova. Si deve firmare qualcosa?
      fr: Nina Casanova. Doit-on signer quelque chose ?
  - speaker: Luregn
    rm: Mo quei formular cheu. Haveis Vus in tgaun?
    meanings:
      en: Just this form here. Do you have a dog?
      de: Nur dieses Formular hier. Haben Sie einen Hund?
      it: Solo questo modulo. Ha un cane?
      fr: Seulement ce formulaire. Avez-vous un chien ?
  - speaker: Nina
    rm: Gie. Mia vischina di ch'el stoppi era vegnir annunziaus.
    meanings:
      en: Yes. My neighbour says he has to be registered too.
      de: Ja. Meine Nachbarin sagt, er müsse auch angemeldet werden.
      it: Sì. La mia vicina dice che deve essere registrato anche lui.
      fr: Oui. Ma voisine dit qu'il doit aussi être déclaré.
  - speaker: Luregn
    rm: Ella ha raschun. La taglia vegn pagada ina gada ad onn.
    meanings:
      en: She is right. The tax is paid once a year.
      de: Sie hat recht. Die Steuer wird einmal im Jahr bezahlt.
      it: Ha ragione. La tassa viene pagata una volta all'anno.
      fr: Elle a raison. La taxe se paie une fois par an.
  - speaker: Nina
    rm: Bien. E cura sai jeu votar l'emprema gada?
    meanings:
      en: Good. And when can I vote for the first time?
      de: Gut. Und wann kann ich zum ersten Mal abstimmen?
      it: Bene. E quando posso votare per la prima volta?
      fr: Bien. Et quand pourrai-je voter pour la première fois ?
  - speaker: Luregn
    rm: Alla proxima radunonza communala. Lu vegn la suprastonza eligida.
    meanings:
      en: At the next municipal assembly. That is when the executive board is elected.
      de: An der nächsten Gemeindeversammlung. Dann wird der Vorstand gewählt.
      it: Alla prossima assemblea comunale. In quell'occasione viene eletto il municipio.
      fr: À la prochaine assemblée communale. C'est là que l'exécutif sera élu.
  - speaker: Nina
    rm: Interessant! Dat ei biars candidats?
    meanings:
      en: Interesting! Are there many candidates?
      de: Interessant! Gibt es viele Kandidaten?
      it: Interessante! Ci sono molti candidati?
      fr: Intéressant ! Y a-t-il beaucoup de candidats ?
  - speaker: Luregn
    rm: Deplorablamein buc. Ins tscherca aunc ina persuna giuvna cun novas ideas.
    meanings:
      en: Unfortunately not. They are still looking for a young person with new ideas.
      de: Leider nicht. Man sucht noch eine junge Person mit neuen Ideen.
      it: Purtroppo no. Si cerca ancora una persona giovane con idee nuove.
      fr: Malheureusement non. On cherche encore une personne jeune avec des idées neuves.
  - speaker: Nina
    rm: Pertgei mireis Vus aschia sin mei?
    meanings:
      en: Why are you looking at me like that?
      de: Warum schauen Sie mich so an?
      it: Perché mi guarda così?
      fr: Pourquoi me regardez-vous comme ça ?
  - speaker: Luregn
    rm: Dunna Casanova, jeu hai cheu aunc in secund formular.
    meanings:
      en: Ms Casanova, I have a second form here.
      de: Frau Casanova, ich habe hier noch ein zweites Formular.
      it: Signora Casanova, ho qui anche un secondo modulo.
      fr: Madame Casanova, j'ai encore ici un second formulaire.
