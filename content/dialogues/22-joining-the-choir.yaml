id: joining-the-choir
chapterId: leisure
titles:
  en: Joining the choir
  de: Neu im Chor
  it: Entrare nel coro
  fr: Entrer dans le chœur
setting:
  en: "Tuesday evening in the school hall in Trun. Silvia, who conducts a choir that is short of men, spots a new face at the door: Linus."
  de: "Dienstagabend im Schulsaal von Trun. Der Dirigentin Silvia fehlen Männer im Chor. Da entdeckt sie an der Tür ein neues Gesicht: Linus."
  it: "Martedì sera nella sala della scuola di Trun. Silvia, che dirige un coro a corto di uomini, nota un volto nuovo sulla porta: Linus."
  fr: "Mardi soir, dans la salle de l'école de Trun. Silvia, qui dirige un chœur à court de voix d'hommes, aperçoit un nouveau visage à la porte : Linus."
lines:
  - speaker: Silvia
    rm: Buna sera! Finalmein in niev cantadur per nies chor!
    meanings:
      en: Good evening! At last, a new singer for our choir!
      de: Guten Abend! Endlich ein neuer Sänger für unseren Chor!
      it: Buonasera! Finalmente un nuovo cantante per il nostro coro!
      fr: Bonsoir ! Enfin un nouveau chanteur pour notre chœur !
  - speaker: Linus
    rm: Buna sera. Atgnamein less jeu mo dumandar enzatgei.
    meanings:
      en: Good evening. Actually, I would just like to ask something.
      de: Guten Abend. Eigentlich möchte ich nur etwas fragen.
      it: Buonasera. Veramente vorrei solo chiedere una cosa.
      fr: Bonsoir. En fait, je voudrais seulement demander quelque chose.
  - speaker: Silvia
    rm: Pli tard! Savesses Vus cantar questa canzun?
    meanings:
      en: Later! Could you sing this song?
      de: Später! Könnten Sie dieses Lied singen?
      it: Più tardi! Potrebbe cantare questa canzone?
      fr: Plus tard ! Pourriez-vous chanter cette chanson ?
  - speaker: Linus
    rm: Ussa? Jeu contel schiglioc mo ella duscha.
    meanings:
      en: Now? I usually sing only in the shower.
      de: Jetzt? Ich singe sonst nur unter der Dusche.
      it: Adesso? Di solito canto solo sotto la doccia.
      fr: Maintenant ? D'habitude, je ne chante que sous la douche.
  - speaker: Silvia
    rm: Vus stueis buca seturpegiar. Jeu sunel la melodia al clavazin.
    meanings:
      en: There's no need to be embarrassed. I'll play the tune on the piano.
      de: Sie müssen sich nicht schämen. Ich spiele die Melodie am Klavier.
      it: Non deve vergognarsi. Io suono la melodia al pianoforte.
      fr: Vous n'avez pas à avoir honte. Je joue la mélodie au piano.
  - speaker: Linus
    rm: Bien, jeu emprovel. Vus astgeis denton buca rir!
    meanings:
      en: All right, I'll try. But you mustn't laugh!
      de: Gut, ich versuche es. Sie dürfen aber nicht lachen!
      it: Va bene, ci provo. Però non deve ridere!
      fr: Bon, j'essaie. Mais vous n'avez pas le droit de rire !
  - speaker: Silvia
    rm: Tgei stupenta vusch! Cun Vus gudignassen nus in premi!
    meanings:
      en: What a wonderful voice! With you we would win a prize!
      de: Was für eine herrliche Stimme! Mit Ihnen würden wir einen Preis gewinnen!
      it: Che voce stupenda! Con Lei vinceremmo un premio!
      fr: Quelle voix magnifique ! Avec vous, nous gagnerions un prix !
  - speaker: Linus
    rm: Propi? Quei fuss ina surpresa per mia dunna.
    meanings:
      en: Really? That would be a surprise for my wife.
      de: Wirklich? Das wäre eine Überraschung für meine Frau.
      it: Davvero? Sarebbe una sorpresa per mia moglie.
      fr: Vraiment ? Ce serait une surprise pour ma femme.
  - speaker: Silvia
    rm: Havesses Vus peda mintga mardis allas otg?
    meanings:
      en: Would you have time every Tuesday at eight?
      de: Hätten Sie jeden Dienstag um acht Zeit?
      it: Avrebbe tempo ogni martedì alle otto?
      fr: Auriez-vous le temps chaque mardi à huit heures ?
  - speaker: Linus
    rm: Peda havess jeu schon, denton enconuschel jeu negin.
    meanings:
      en: I would have time, yes, but I don't know anyone.
      de: Zeit hätte ich schon, aber ich kenne niemanden.
      it: Il tempo ce l'avrei, ma non conosco nessuno.
      fr: J'aurais bien le temps, mais je ne connais personne.
  - speaker: Silvia
    rm: Negin problem! Silsuenter mein nus adina ensemen ell'ustria.
    meanings:
      en: No problem! Afterwards we always go to the inn together.
      de: Kein Problem! Danach gehen wir immer zusammen ins Gasthaus.
      it: Nessun problema! Dopo andiamo sempre insieme all'osteria.
      fr: Aucun problème ! Après, nous allons toujours ensemble à l'auberge.
  - speaker: Linus
    rm: Lu daventel jeu bugen commember!
    meanings:
      en: Then I'll gladly become a member!
      de: Dann werde ich gern Mitglied!
      it: Allora divento volentieri socio!
      fr: Alors je deviens volontiers membre !
  - speaker: Silvia
    rm: Jeu selegrel! E tgei levas Vus dumandar?
    meanings:
      en: I'm so glad! And what did you want to ask?
      de: Ich freue mich! Und was wollten Sie fragen?
      it: Mi fa piacere! E che cosa voleva chiedere?
      fr: Je m'en réjouis ! Et que vouliez-vous demander ?
  - speaker: Linus
    rm: Nua ei la cazzola rutta? Jeu sun igl electricist.
    meanings:
      en: Where is the broken lamp? I'm the electrician.
      de: Wo ist die kaputte Lampe? Ich bin der Elektriker.
      it: Dov'è la lampada rotta? Sono l'elettricista.
      fr: Où est la lampe cassée ? Je suis l'électricien.
