id: forecast
chapterId: mountains
titles:
  en: The forecast
  de: Die Wetterprognose
  it: Le previsioni del tempo
  fr: Les prévisions météo
setting:
  en: Nina is planning a hike. Her grandfather Placi sits in front of the house, looking at the sky.
  de: Nina plant eine Wanderung. Ihr Grossvater Placi sitzt vor dem Haus und schaut zum Himmel.
  it: Nina ha in programma un'escursione. Suo nonno Placi, seduto davanti a casa, guarda il cielo.
  fr: Nina prépare une randonnée. Assis devant la maison, son grand-père Placi regarde le ciel.
lines:
  - speaker: Nina
    rm: Tat, damaun fetsch jeu ina tura sil Mundaun. Vegns ti era?
    meanings:
      en: Grandad, I'm hiking up the Mundaun tomorrow. Are you coming too?
      de: Grossvater, morgen mache ich eine Tour auf den Mundaun. Kommst du auch?
      it: Nonno, domani faccio una gita sul Mundaun. Vieni anche tu?
      fr: Grand-père, demain je fais une excursion au Mundaun. Tu viens aussi ?
  - speaker: Placi
    rm: Na, jeu stun a casa. Damaun dat ei plievgia.
    meanings:
      en: No, I'm staying at home. There will be rain tomorrow.
      de: Nein, ich bleibe zu Hause. Morgen gibt es Regen.
      it: No, io resto a casa. Domani ci sarà pioggia.
      fr: Non, je reste à la maison. Demain, il y aura de la pluie.
  - speaker: Nina
    rm: Plievgia? Igl ei bialaura ed il tschiel ei blaus!
    meanings:
      en: Rain? The weather is fine and the sky is blue!
      de: Regen? Es ist schönes Wetter, und der Himmel ist blau!
      it: Pioggia? Fa bel tempo e il cielo è azzurro!
      fr: De la pluie ? Il fait beau et le ciel est bleu !
  - speaker: Placi
    rm: Questa notg vegnan il vent e las neblas.
    meanings:
      en: The wind and the clouds will come tonight.
      de: Heute Nacht kommen der Wind und die Wolken.
      it: Stanotte arrivano il vento e le nuvole.
      fr: Le vent et les nuages arrivent cette nuit.
  - speaker: Nina
    rm: Lu prendel jeu in parisol.
    meanings:
      en: Then I'll take an umbrella.
      de: Dann nehme ich einen Regenschirm.
      it: Allora prendo un ombrello.
      fr: Alors je prends un parapluie.
  - speaker: Placi
    rm: Quei ei memia prigulus. Allas treis dat ei in urezi.
    meanings:
      en: That's too dangerous. There will be a thunderstorm at three.
      de: Das ist zu gefährlich. Um drei gibt es ein Gewitter.
      it: È troppo pericoloso. Alle tre ci sarà un temporale.
      fr: C'est trop dangereux. À trois heures, il y aura un orage.
  - speaker: Nina
    rm: E co ei l'aura dumengia?
    meanings:
      en: And what will the weather be like on Sunday?
      de: Und wie ist das Wetter am Sonntag?
      it: E com'è il tempo domenica?
      fr: Et quel temps fera-t-il dimanche ?
  - speaker: Placi
    rm: Dumengia dat ei sulegl, cun quendisch grads sil péz.
    meanings:
      en: On Sunday it will be sunny, with fifteen degrees on the peak.
      de: Am Sonntag scheint die Sonne, bei fünfzehn Grad auf dem Gipfel.
      it: Domenica ci sarà il sole, con quindici gradi in cima.
      fr: Dimanche, il y aura du soleil, avec quinze degrés au sommet.
  - speaker: Nina
    rm: Danunder sas ti tut quei? Has ti mirau silla glina?
    meanings:
      en: How do you know all that? Did you look at the moon?
      de: Woher weisst du das alles? Hast du auf den Mond geschaut?
      it: Come fai a sapere tutto questo? Hai guardato la luna?
      fr: Comment sais-tu tout cela ? Tu as regardé la lune ?
  - speaker: Placi
    rm: Jeu vivel gia otgonta onns en quella val, mia cara.
    meanings:
      en: I've been living in this valley for eighty years, my dear.
      de: Ich lebe schon achtzig Jahre in diesem Tal, meine Liebe.
      it: Vivo in questa valle già da ottant'anni, mia cara.
      fr: Je vis dans cette vallée depuis quatre-vingts ans, ma chérie.
  - speaker: Nina
    rm: Ed aschia has ti empriu d'enconuscher tut ils segns?
    meanings:
      en: And that's how you got to know all the signs?
      de: Und so hast du alle Zeichen kennengelernt?
      it: E così hai imparato a conoscere tutti i segni?
      fr: Et c'est ainsi que tu as appris à connaître tous les signes ?
  - speaker: Placi
    rm: Na, aschia hai jeu empriu da tedlar la prognosa!
    meanings:
      en: No, that's how I learnt to listen to the forecast!
      de: Nein, so habe ich gelernt, die Prognose zu hören!
      it: No, così ho imparato ad ascoltare le previsioni!
      fr: Non, c'est ainsi que j'ai appris à écouter les prévisions !
