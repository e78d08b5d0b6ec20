const path = require('node:path');
const xcode = require('xcode');

const PROJECT_PATH = 'ios/LittleShelf.xcodeproj/project.pbxproj';

const { project } = xcode
  .project(path.join(__dirname, '../..', PROJECT_PATH))
  .parseSync().hash;
const objectsById = Object.assign({}, ...Object.values(project.objects));
const rootObject = objectsById[project.rootObject];

// The parser keeps the quotation marks of quoted values.
const removeQuotes = (text = '') => text.replace(/^"|"$/g, '');
const getObjects = references =>
  references.map(({ value }) => objectsById[value]);

/** Returns `[id, path]` for each file below a group, except products and SDK frameworks. */
function listFileEntries(id, parentPath) {
  const object = objectsById[id];
  if (object.sourceTree !== '"<group>"') {
    return [];
  }
  const objectPath = path.posix.join(parentPath, removeQuotes(object.path));
  return (
    object.children?.flatMap(({ value }) =>
      listFileEntries(value, objectPath),
    ) ?? [[id, objectPath]]
  );
}

const filePathsById = new Map(listFileEntries(rootObject.mainGroup, 'ios'));

function describeTarget(target) {
  const listFileIds = phaseType =>
    getObjects(target.buildPhases)
      .filter(phase => phase.isa === phaseType)
      .flatMap(phase => getObjects(phase.files))
      .map(buildFile => buildFile.fileRef);
  const { buildConfigurations } = objectsById[target.buildConfigurationList];
  return {
    name: target.name,
    productId: target.productReference,
    embeddedProductIds: listFileIds('PBXCopyFilesBuildPhase'),
    resourcePaths: listFileIds('PBXResourcesBuildPhase').map(id =>
      filePathsById.get(id),
    ),
    sourcePaths: listFileIds('PBXSourcesBuildPhase').map(id =>
      filePathsById.get(id),
    ),
    buildSettings: getObjects(buildConfigurations).map(
      configuration => configuration.buildSettings,
    ),
  };
}

module.exports = {
  PROJECT_PATH,
  filePaths: [...filePathsById.values()],
  objectIds: Object.keys(objectsById),
  targets: getObjects(rootObject.targets).map(describeTarget),
};
