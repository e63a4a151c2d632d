"""The built portal in Chromium, through the proxy and under the content security policy."""

import os
import shutil

import pytest
from playwright.sync_api import Error, expect, sync_playwright

from tests.deployment.installation import ADMIN_EMAIL, PASSWORD

pytestmark = [pytest.mark.integration, pytest.mark.xdist_group("deployment")]

TIMEOUT_MS = 20_000
# Chromium prints no message for a violation that a script catches.
REPORT_VIOLATIONS = """
addEventListener('securitypolicyviolation', (event) =>
  console.error('Policy violation:', event.violatedDirective, event.sourceFile));
"""
# Playwright reports a socket only once it exists, so a listener could miss its first message.
REPORT_SOCKET_MESSAGES = """
window.WebSocket = class extends WebSocket {
  constructor(...parameters) {
    super(...parameters);
    this.addEventListener('message', (event) => console.info(event.data));
  }
};
"""


@pytest.fixture(scope="module")
def signed_in_context(deployment):
    executable_path = os.environ.get("CHROMIUM_PATH") or shutil.which("chromium")
    expect.set_options(timeout=TIMEOUT_MS)
    with sync_playwright() as playwright:
        browser = playwright.chromium.launch(executable_path=executable_path)
        # The proxy's certificate is self-signed.
        context = browser.new_context(base_url=deployment.proxy.url, ignore_https_errors=True)
        context.add_init_script(REPORT_VIOLATIONS)
        page = context.new_page()
        page.goto("/")
        page.get_by_label("E-mail").fill(ADMIN_EMAIL)
        page.get_by_label("Password", exact=True).fill(PASSWORD)
        page.get_by_role("button", name="Sign in").click()
        expect(page.get_by_role("navigation").first).to_be_visible()
        page.close()
        yield context


@pytest.fixture
def page(signed_in_context):
    with signed_in_context.new_page() as page:
        yield page


@pytest.fixture
def errors(page):
    messages = []
    page.on("pageerror", lambda error: messages.append(error.message))
    page.on("console", lambda message: message.type == "error" and messages.append(message.text))
    return messages


def wait_until_loaded(page):
    expect(page.get_by_role("main").get_by_role("heading", level=1)).to_be_visible()
    expect(page.locator("[aria-busy=true]")).to_have_count(0)


@pytest.mark.usefixtures("delivered_job")
def test_every_page_of_the_navigation_loads_without_a_violation(page, errors):
    page.goto("/")
    wait_until_loaded(page)
    links = page.get_by_role("navigation").get_by_role("link").all()

    for link in links:
        link.click()
        expect(link).to_have_attribute("aria-current", "page")
        wait_until_loaded(page)

    assert len(links) > 1
    assert errors == []


def test_deep_link_shows_a_jobs_photo_without_a_violation(page, errors, delivered_job):
    page.goto(f"/jobs/{delivered_job['id']}")

    photo = page.locator("img[src*='/api/images/']").first
    photo.scroll_into_view_if_needed()
    expect(photo).not_to_have_js_property("naturalWidth", 0)
    assert errors == []


def test_dialog_opens_without_a_violation(page, errors):
    page.goto("/centres")

    page.get_by_role("button", name="Add centre").click()

    expect(page.get_by_role("dialog")).to_be_visible()
    assert errors == []


def test_socket_connects_through_the_proxy(page):
    page.add_init_script(REPORT_SOCKET_MESSAGES)

    with page.expect_console_message(lambda message: "connection.ready" in message.text):
        page.goto("/")


def test_policy_blocks_an_inline_script(page):
    page.goto("/")

    with pytest.raises(Error, match="Content Security Policy"):
        page.add_script_tag(content="window.hasRun = true")
