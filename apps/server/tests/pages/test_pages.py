async def test_link_page_points_to_configured_stores(client, settings):
    settings.app_store_url = "https://store.example.com/holt"

    page = (await client.get("/join/token")).text

    assert 'href="holt://join/token"' in page
    assert 'href="https://store.example.com/holt"' in page
    assert "Google Play" not in page


async def test_markup_in_token_stays_text(client):
    page = (await client.get("/join/%22%3E%3Cb%3E")).text

    assert 'href="holt://join/%22%3E%3Cb%3E"' in page


async def test_terms_redirect_to_configured_document(client, settings):
    settings.terms_url = "https://example.com/terms"

    assert (await client.get("/terms")).headers["location"] == "https://example.com/terms"


async def test_apple_association_lists_app_and_link_paths(client, settings):
    settings.ios_app_id = "TEAM.app.holt.mobile"

    response = await client.get("/.well-known/apple-app-site-association")

    assert response.json()["applinks"]["details"] == [
        {
            "appIDs": ["TEAM.app.holt.mobile"],
            "components": [{"/": "/sign-in/*"}, {"/": "/join/*"}, {"/": "/boards/*"}],
        }
    ]


async def test_android_association_lists_package_and_fingerprints(client, settings):
    settings.android_package_name = "app.holt.mobile"
    settings.android_certificate_fingerprints = ["AB:CD"]

    (statement,) = (await client.get("/.well-known/assetlinks.json")).json()

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "app.holt.mobile",
        "sha256_cert_fingerprints": ["AB:CD"],
    }
