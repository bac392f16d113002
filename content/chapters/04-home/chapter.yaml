id: home
titles:
  en: Home and daily life
  de: Zuhause und Alltag
  it: Casa e vita quotidiana
  fr: La maison et le quotidien
