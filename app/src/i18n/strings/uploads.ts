export const en = {
  choosePhoto: 'Choose a photo',
  chooseFile: 'Choose a file',
  sending: 'Sending: {{percent}}%',
  progress: 'Upload progress',
  document: 'Certification document',
  openDocument: 'Open the document',
  opensElsewhere: 'This PDF opens in another app.',
  noViewer: 'No app on this device can open this document. Install a viewer and try again.',
};

export const fr: typeof en = {
  choosePhoto: 'Choisir une photo',
  chooseFile: 'Choisir un fichier',
  sending: 'Envoi\u00a0: {{percent}}\u00a0%',
  progress: 'Progression de l’envoi',
  document: 'Justificatif',
  openDocument: 'Ouvrir le justificatif',
  opensElsewhere: 'Ce PDF s’ouvre dans une autre application.',
  noViewer: 'Aucune application de cet appareil ne peut ouvrir ce document. Installez-en une et réessayez.',
};
