id: buying-a-jacket
chapterId: shopping
titles:
  en: The perfect jacket
  de: Die perfekte Jacke
  it: La giacca perfetta
  fr: La veste parfaite
setting:
  en: Martin tries on jackets in Carmen's clothes shop in Ilanz.
  de: Martin probiert in Carmens Kleiderladen in Ilanz Jacken an.
  it: Martin prova delle giacche nel negozio di Carmen a Ilanz.
  fr: Martin essaie des vestes dans le magasin de Carmen, à Ilanz.
lines:
  - speaker: Carmen
    rm: Bien di! Sai jeu gidar Vus?
    meanings:
      en: Hello! Can I help you?
      de: Guten Tag! Kann ich Ihnen helfen?
      it: Buongiorno! Posso aiutarLa?
      fr: Bonjour ! Puis-je vous aider ?
  - speaker: Martin
    rm: Gie, jeu drovel ina giacca nova, grondezia tschunconta.
    meanings:
      en: Yes, I need a new jacket, size fifty.
      de: Ja, ich brauche eine neue Jacke, Grösse fünfzig.
      it: Sì, mi serve una giacca nuova, taglia cinquanta.
      fr: Oui, il me faut une nouvelle veste, taille cinquante.
  - speaker: Carmen
    rm: Leis Vus empruar la cotschna? Ella ei da launa.
    meanings:
      en: Would you like to try the red one? It's made of wool.
      de: Möchten Sie die rote anprobieren? Sie ist aus Wolle.
      it: Vuole provare quella rossa? È di lana.
      fr: Voulez-vous essayer la rouge ? Elle est en laine.
  - speaker: Martin
    rm: La colur plai a mi, mo la giacca ei memia stretga.
    meanings:
      en: I like the colour, but the jacket is too tight.
      de: Die Farbe gefällt mir, aber die Jacke ist zu eng.
      it: Il colore mi piace, ma la giacca è troppo stretta.
      fr: La couleur me plaît, mais la veste est trop serrée.
  - speaker: Carmen
    rm: La verda cheu ei empau pli largia.
    meanings:
      en: The green one here is a little looser.
      de: Die grüne hier ist etwas weiter.
      it: Questa verde è un po' più larga.
      fr: La verte, ici, est un peu plus large.
  - speaker: Martin
    rm: Ed era bia pli greva. Con cuosta ella?
    meanings:
      en: And much heavier too. How much is it?
      de: Und auch viel schwerer. Wie viel kostet sie?
      it: E anche molto più pesante. Quanto costa?
      fr: Et aussi beaucoup plus lourde. Combien coûte-t-elle ?
  - speaker: Carmen
    rm: "Oz mo la mesadad: navonta francs."
    meanings:
      en: "Only half price today: ninety francs."
      de: "Heute nur die Hälfte: neunzig Franken."
      it: "Oggi solo la metà: novanta franchi."
      fr: "Aujourd'hui, seulement la moitié : quatre-vingt-dix francs."
  - speaker: Martin
    rm: Jeu sai buc... E tschella leu, silla sutga?
    meanings:
      en: I don't know... And that other one there, on the chair?
      de: Ich weiss nicht ... Und die andere dort, auf dem Stuhl?
      it: Non so... E quell'altra là, sulla sedia?
      fr: Je ne sais pas... Et l'autre, là, sur la chaise ?
  - speaker: Carmen
    rm: La brina? Mo signur...
    meanings:
      en: The brown one? But sir...
      de: Die braune? Aber mein Herr ...
      it: Quella marrone? Ma signore...
      fr: La brune ? Mais monsieur...
  - speaker: Martin
    rm: Leva, loma e gest mia grondezia. Quella ei la megliera!
    meanings:
      en: Light, soft and just my size. This one is the best!
      de: Leicht, weich und genau meine Grösse. Das ist die beste!
      it: Leggera, morbida e proprio della mia taglia. Questa è la migliore!
      fr: Légère, souple et juste à ma taille. C'est la meilleure !
  - speaker: Carmen
    rm: Ed ella cuosta nuot. Quei ei Vossa giacca veglia!
    meanings:
      en: And it costs nothing. That's your old jacket!
      de: Und sie kostet nichts. Das ist Ihre alte Jacke!
      it: E non costa niente. È la Sua vecchia giacca!
      fr: Et elle ne coûte rien. C'est votre vieille veste !
