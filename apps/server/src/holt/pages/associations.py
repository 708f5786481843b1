"""The files that let iOS and Android open this server's links in the app."""

from fastapi import APIRouter
from fastapi.responses import JSONResponse

from holt.dependencies import Context
from holt.errors import ApiError, ErrorCode

APP_LINK_PATHS = ("/sign-in/*", "/join/*", "/boards/*")

router = APIRouter(prefix="/.well-known", include_in_schema=False)


@router.get("/apple-app-site-association")
async def get_apple_association(context: Context) -> JSONResponse:
    app_id = context.settings.ios_app_id
    if app_id is None:
        raise ApiError(ErrorCode.NOT_FOUND, "IOS_APP_ID is not configured")
    details = {"appIDs": [app_id], "components": [{"/": path} for path in APP_LINK_PATHS]}
    return JSONResponse({"applinks": {"details": [details]}})


@router.get("/assetlinks.json")
async def get_android_association(context: Context) -> JSONResponse:
    settings = context.settings
    if settings.android_package_name is None:
        raise ApiError(ErrorCode.NOT_FOUND, "ANDROID_PACKAGE_NAME is not configured")
    target = {
        "namespace": "android_app",
        "package_name": settings.android_package_name,
        "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
    }
    relation = ["delegate_permission/common.handle_all_urls"]
    return JSONResponse([{"relation": relation, "target": target}])
