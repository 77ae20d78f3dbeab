from baytain.http.authentication import allow_anonymous
from baytain.http.blueprint import create_blueprint
from baytain.operations import documents
from baytain.schemas.documents import DocumentPath, DocumentQuery, DocumentResponse

blueprint = create_blueprint("documents")


@blueprint.get("/documents/<slug>", responses={200: DocumentResponse})
@allow_anonymous
def get_document(path: DocumentPath, query: DocumentQuery) -> DocumentResponse:
    return documents.get_document(path.slug, query.language)
