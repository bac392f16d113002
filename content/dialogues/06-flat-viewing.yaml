id: flat-viewing
chapterId: home
titles:
  en: Viewing a flat
  de: Eine Wohnung besichtigen
  it: La visita di un appartamento
  fr: La visite d'un appartement
setting:
  en: Barla shows Reto Cavegn a flat in an old house in Trun.
  de: Barla zeigt Reto Cavegn eine Wohnung in einem alten Haus in Trun.
  it: Barla mostra a Reto Cavegn un appartamento in una vecchia casa di Trun.
  fr: Barla fait visiter à Reto Cavegn un appartement dans une vieille maison de Trun.
lines:
  - speaker: Barla
    rm: Bien di, signur Cavegn! Vus leis veser la habitaziun?
    meanings:
      en: Hello, Mr Cavegn! You want to see the flat?
      de: Guten Tag, Herr Cavegn! Sie wollen die Wohnung sehen?
      it: Buongiorno, signor Cavegn! Vuole vedere l'appartamento?
      fr: Bonjour, monsieur Cavegn ! Vous voulez voir l'appartement ?
  - speaker: Reto
    rm: Gie, jeu drovel duas combras ed ina stiva.
    meanings:
      en: Yes, I need two bedrooms and a living room.
      de: Ja, ich brauche zwei Schlafzimmer und eine Stube.
      it: Sì, ho bisogno di due camere e di un soggiorno.
      fr: Oui, j'ai besoin de deux chambres et d'un salon.
  - speaker: Barla
    rm: Las combras ein leu, e cheu ei la stiva.
    meanings:
      en: The bedrooms are there, and here is the living room.
      de: Die Schlafzimmer sind dort, und hier ist die Stube.
      it: Le camere sono lì, e qui c'è il soggiorno.
      fr: Les chambres sont là, et voici le salon.
  - speaker: Reto
    rm: Ella ei gronda e clara. Scaulda la pegna bein?
    meanings:
      en: It's big and bright. Does the stove heat well?
      de: Sie ist gross und hell. Heizt der Ofen gut?
      it: È grande e luminoso. La stufa scalda bene?
      fr: Il est grand et clair. Le poêle chauffe bien ?
  - speaker: Barla
    rm: Fetg bein. Cheu haveis Vus mai freid.
    meanings:
      en: Very well. You'll never be cold here.
      de: Sehr gut. Hier frieren Sie nie.
      it: Benissimo. Qui non avrà mai freddo.
      fr: Très bien. Ici, vous n'aurez jamais froid.
  - speaker: Reto
    rm: E con cuosta la habitaziun?
    meanings:
      en: And how much does the flat cost?
      de: Und wie viel kostet die Wohnung?
      it: E quanto costa l'appartamento?
      fr: Et combien coûte l'appartement ?
  - speaker: Barla
    rm: Il tscheins ei melli francs, cun tschaler ed iert.
    meanings:
      en: The rent is a thousand francs, cellar and garden included.
      de: Die Miete beträgt tausend Franken, mit Keller und Garten.
      it: L'affitto è di mille franchi, con cantina e giardino.
      fr: Le loyer est de mille francs, avec cave et jardin.
  - speaker: Reto
    rm: Jeu lavurel savens a casa. Ein ils vischins ruasseivels?
    meanings:
      en: I often work at home. Are the neighbours quiet?
      de: Ich arbeite oft zu Hause. Sind die Nachbarn ruhig?
      it: Lavoro spesso a casa. I vicini sono tranquilli?
      fr: Je travaille souvent à la maison. Les voisins sont-ils calmes ?
  - speaker: Barla
    rm: Gie, sut Vus habitescha mo ina dunna veglia.
    meanings:
      en: Yes, there's only an old lady living below you.
      de: Ja, unter Ihnen wohnt nur eine alte Frau.
      it: Sì, sotto di Lei abita solo una signora anziana.
      fr: Oui, seule une vieille dame habite au-dessous de chez vous.
  - speaker: Reto
    rm: La dunna davos la finiastra? Ella ei buca fetg amicabla.
    meanings:
      en: The woman behind the window? She isn't very friendly.
      de: Die Frau hinter dem Fenster? Sie ist nicht sehr freundlich.
      it: La signora dietro la finestra? Non è molto cortese.
      fr: La dame derrière la fenêtre ? Elle n'est pas très aimable.
  - speaker: Barla
    rm: Quei ei mia mumma.
    meanings:
      en: That's my mother.
      de: Das ist meine Mutter.
      it: È mia madre.
      fr: C'est ma mère.
  - speaker: Reto
    rm: Perstgisei! Ei il tscheins aunc adina melli francs?
    meanings:
      en: I'm sorry! Is the rent still a thousand francs?
      de: Entschuldigen Sie! Beträgt die Miete immer noch tausend Franken?
      it: Mi scusi! L'affitto è ancora di mille franchi?
      fr: Excusez-moi ! Le loyer est toujours de mille francs ?
