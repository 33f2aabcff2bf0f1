import { type CDPSession, expect, type Locator, type Page } from '@playwright/test';

const DEFAULT_ANSWER = /^(Non|Non, aucun|2 sur 10.*|Moins de 6\sheures|Pas de fièvre)$/;

/** Page object for the app. Locates elements by role and accessible name. */
export class AppDriver {
  constructor(
    readonly page: Page,
    readonly cdpSession: CDPSession
  ) {}

  getButton(name) {
    return this.page.getByRole('button', { name });
  }

  getHeading(name) {
    return this.page.getByRole('heading', { name });
  }

  getRadio(name) {
    return this.page.getByRole('radio', { name });
  }

  getField(name) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  /** Excludes the hidden screens that remain mounted in the navigation stack. */
  getText(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  async activate(locator: Locator) {
    await locator.click();
  }

  async fillField(name, value) {
    await this.getField(name).fill(value);
  }

  async pressButton(name) {
    await this.activate(this.getButton(name));
  }

  async selectRadio(name) {
    await this.activate(this.getRadio(name));
  }

  async goBack() {
    await this.pressButton('Revenir en arrière');
  }

  async fillForm(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel)) await this.fillField(label, value);
  }

  /** Emulates the system text size. Must be called before the first navigation. */
  async setTextScale(percent) {
    await this.cdpSession.send('Page.setFontSizes', {
      fontSizes: { standard: (16 * percent) / 100 },
    });
  }

  /** Unlike `context.setOffline(false)`, this sets navigator.onLine on a host with no network. */
  async setOnline(isOnline) {
    await this.cdpSession.send('Network.enable');
    await this.cdpSession.send('Network.emulateNetworkConditions', {
      offline: !isOnline,
      latency: 1,
      downloadThroughput: -1,
      uploadThroughput: -1,
    });
  }

  /** Goes from Home to the first question. Without `childAge`, the patient is an adult. */
  async startCheck(complaint, childAge?) {
    await this.pressButton('Commencer une évaluation');
    await this.selectRadio(childAge ? 'Un enfant' : 'Un adulte');
    if (childAge) {
      await this.pressButton('Âge de l’enfant');
      await this.selectRadio(childAge);
    }
    await this.pressButton('Suivant');
    await this.pressButton('Problème principal');
    await this.selectRadio(complaint);
    await this.pressButton('Suivant');
    await expect(this.getText('Question 2')).toBeVisible();
  }

  /** Selects whichever of `answers` the question offers, or else DEFAULT_ANSWER. */
  async answerQuestion(answers = []) {
    const readQuestionNumber = () => this.getText(/^Question \d+$/).allTextContents();
    const previousNumber = await readQuestionNumber();
    let selectedAnswer: string | RegExp = DEFAULT_ANSWER;
    for (const answer of answers) {
      if (await this.getRadio(answer).isVisible()) selectedAnswer = answer;
    }
    await this.selectRadio(selectedAnswer);
    await expect.poll(readQuestionNumber).not.toEqual(previousNumber);
  }

  async answerUntilVisible(locator, answers = []) {
    while (!(await locator.isVisible())) await this.answerQuestion(answers);
  }

  async completeCheck(answers = []) {
    await this.answerUntilVisible(this.getHeading(/^Résultat$/), answers);
  }

  async submitAnnouncement() {
    await this.activate(this.page.getByRole('checkbox', { name: 'J’accepte' }));
    await this.pressButton('Envoyer l’annonce');
  }

  async readReference() {
    const displayedCode = await this.getText(/^[A-Z\d]{4} [A-Z\d]{4}$/).innerText();
    return displayedCode.replace(' ', '');
  }
}
